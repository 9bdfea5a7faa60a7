<resources>
    <string name="messages_channel_name">Berichten en herinneringen</string>
    <string name="calls_channel_name">Lopend videogesprek</string>
</resources>
