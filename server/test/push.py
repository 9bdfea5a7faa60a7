class RecordingPushSender:
    """Records `(token, message)` pairs. A token in `errors_by_token` raises that error instead."""

    def __init__(self):
        self.sent = []
        self.errors_by_token = {}

    def send_message(self, token, message):
        if token in self.errors_by_token:
            raise self.errors_by_token[token]
        self.sent.append((token, message))

    def list_tokens(self):
        return sorted(token for token, _ in self.sent)
