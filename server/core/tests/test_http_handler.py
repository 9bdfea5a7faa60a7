import asyncio

import pytest
from django.core.signals import request_finished
from django.http import HttpResponse, StreamingHttpResponse
from django.urls import path

from core.errors import InvalidInputError
from core.http_handler import ThreadedHandler


def echo_request(request):
    headers = {"X-Name": request.GET.get("name", ""), "X-Method": request.method}
    return HttpResponse(request.body, status=201, headers=headers)


urlpatterns = [
    path("echo", echo_request),
    path("stream", lambda request: StreamingHttpResponse([b"ab", b"cd"])),
]
pytestmark = pytest.mark.urls(__name__)


def send_request(path, body=b"", query_string=b""):
    response = {}

    async def receive():
        return {"body": body}

    async def send(message):
        response.update(message)

    scope = {"method": "POST", "path": path, "query_string": query_string}
    asyncio.run(ThreadedHandler(thread_count=1)(scope, receive, send))
    return response


def test_view_receives_the_request_and_sets_the_response():
    response = send_request("/echo", b"text", b"name=Anna")

    assert (response["status"], response["body"]) == (201, b"text")
    assert {(b"x-name", b"Anna"), (b"x-method", b"POST")} <= set(response["headers"])


def test_middleware_applies():
    assert (b"x-content-type-options", b"nosniff") in send_request("/echo")["headers"]


def test_streamed_response_is_sent_whole():
    assert send_request("/stream")["body"] == b"abcd"


def test_request_finished_is_sent_so_that_the_connection_returns_to_the_pool():
    senders = []

    def record_signal(sender, **kwargs):
        senders.append(sender)

    request_finished.connect(record_signal)
    send_request("/echo")

    assert len(senders) == 1


def test_query_string_that_is_not_utf8_is_invalid_input():
    with pytest.raises(InvalidInputError):
        send_request("/echo", query_string=b"name=\xff")
