"""The push stand-in: messages wait in Redis until the preview polls for them."""

import orjson
from rest_framework.request import Request
from rest_framework.response import Response

from core.redis import build_redis_key, get_redis
from core.views import PublicView
from notifications.push.interface import PushMessage


def build_queue_key(token: str) -> str:
    return build_redis_key(f"push:{token}")


class PreviewPushSender:
    def send_message(self, token: str, message: PushMessage) -> None:
        payload = {"title": message.title, "body": message.body, "data": message.data}
        pipeline = get_redis().pipeline()
        pipeline.rpush(build_queue_key(token), orjson.dumps(payload))
        pipeline.expireat(build_queue_key(token), message.expires_at)
        pipeline.execute()


class PushQueueView(PublicView):
    def get(self, request: Request, token: str) -> Response:
        pipeline = get_redis().pipeline()
        pipeline.lrange(build_queue_key(token), 0, -1)
        pipeline.delete(build_queue_key(token))
        payloads, _ = pipeline.execute()
        return Response({"results": [orjson.loads(payload) for payload in payloads]})
