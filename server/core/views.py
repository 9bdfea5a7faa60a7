"""The base view and the error responses."""

from collections.abc import Iterable
from typing import Any

from django.http import HttpRequest, HttpResponse, HttpResponseBase
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import ApiError, InvalidInputError, NotFoundError, ServerError
from core.exception_mapping import to_api_error
from core.json import encode_json


class JsonNegotiation(DefaultContentNegotiation):
    """Ignores `Accept`, so that a caller who asks for a file still receives JSON errors."""

    def select_renderer(
        self, request: Request, renderers: Iterable[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        renderer = next(iter(renderers))
        return renderer, renderer.media_type


class PublicView(APIView):
    """A view that needs no token. `accounts.views.ActorView` is the one that does."""

    content_negotiation_class = JsonNegotiation
    metadata_class = None

    @property
    def default_response_headers(self) -> dict[str, str]:
        return {"Cache-Control": "no-store", "Allow": ", ".join(self.allowed_methods)}

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        """Breaks DRF's reference cycles between the view, the request and the response.

        They would keep each response's rows and body in memory until the next garbage collection.
        """
        response = super().dispatch(request, *args, **kwargs)
        if isinstance(response, Response):
            response.render()
            response.renderer_context.clear()  # type: ignore[attr-defined]
        self.request.parser_context.clear()
        vars(self).clear()
        return response


def build_error_response(error: ApiError) -> HttpResponse:
    body = encode_json(error.to_body())
    return HttpResponse(body, status=error.status, content_type="application/json")


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> HttpResponse:
    return build_error_response(to_api_error(exception))


def respond_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    return build_error_response(InvalidInputError("request is malformed"))


def respond_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    return build_error_response(NotFoundError("path matches no operation"))


def respond_server_error(request: HttpRequest) -> HttpResponse:
    return build_error_response(ServerError("unhandled exception"))
