<resources>
    <string name="app_name" translatable="false">Nabij</string>
    <string name="messages_channel_name">Messages and reminders</string>
    <string name="calls_channel_name">Ongoing video call</string>
</resources>
