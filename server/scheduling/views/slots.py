from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.actors import Actor
from accounts.views import ActorView
from core.serializers import validate_input
from core.types import Row
from scheduling.periods import Period, WeeklyPattern
from scheduling.selectors.free_slots import list_free_slots
from scheduling.selectors.slot_ranges import summarize_range
from scheduling.serializers.slot_inputs import (
    FreeSlotQuerySerializer,
    NewSlotSerializer,
    SlotBlockSerializer,
    SlotPatternSerializer,
    SlotRangeSerializer,
)
from scheduling.serializers.slots import (
    FreeSlotWeekSerializer,
    SlotPatternResultSerializer,
    SlotRangeResultSerializer,
    SlotRangeSummarySerializer,
    SlotSerializer,
)
from scheduling.services.slot_creation import apply_pattern, create_slot
from scheduling.services.slot_ranges import block_slots, remove_slots, unblock_slots


def get_period(fields: Row) -> Period:
    return Period(fields["start"], fields["end"])


def apply_request_pattern(actor: Actor, request: Request, *, is_preview: bool) -> Row:
    fields = validate_input(SlotPatternSerializer, request.data)
    staff_id, consult_type = fields.pop("staff_id"), fields.pop("type")
    return apply_pattern(
        actor, staff_id, consult_type, WeeklyPattern(**fields), is_preview=is_preview
    )


class FreeSlotsView(ActorView):
    @extend_schema(
        operation_id="listFreeSlots",
        parameters=[FreeSlotQuerySerializer],
        responses=FreeSlotWeekSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(FreeSlotQuerySerializer, request.query_params)
        return Response(list_free_slots(self.actor, query["type"], query.get("date")))


class SlotsView(ActorView):
    @extend_schema(
        operation_id="createSlot", request=NewSlotSerializer, responses={201: SlotSerializer}
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(NewSlotSerializer, request.data)
        consult_type = fields.pop("type")
        return Response(create_slot(self.actor, consult_type=consult_type, **fields), status=201)


class PatternView(ActorView):
    @extend_schema(
        operation_id="createSlotPattern",
        request=SlotPatternSerializer,
        responses={201: SlotPatternResultSerializer},
    )
    def post(self, request: Request) -> Response:
        return Response(apply_request_pattern(self.actor, request, is_preview=False), status=201)


class PatternPreviewView(ActorView):
    @extend_schema(
        operation_id="previewSlotPattern",
        request=SlotPatternSerializer,
        responses=SlotPatternResultSerializer,
    )
    def post(self, request: Request) -> Response:
        return Response(apply_request_pattern(self.actor, request, is_preview=True))


class RangeView(ActorView):
    @extend_schema(
        operation_id="summarizeSlotRange",
        parameters=[SlotRangeSerializer],
        responses=SlotRangeSummarySerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(SlotRangeSerializer, request.query_params)
        return Response(summarize_range(self.actor, query["staff_id"], get_period(query)))


class BlockView(ActorView):
    @extend_schema(
        operation_id="blockSlots", request=SlotBlockSerializer, responses=SlotRangeResultSerializer
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(SlotBlockSerializer, request.data)
        confirmed_ids = fields.get("cancel_appointment_ids")
        return Response(
            block_slots(self.actor, fields["staff_id"], get_period(fields), confirmed_ids)
        )


class UnblockView(ActorView):
    @extend_schema(
        operation_id="unblockSlots",
        request=SlotRangeSerializer,
        responses=SlotRangeResultSerializer,
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(SlotRangeSerializer, request.data)
        return Response(unblock_slots(self.actor, fields["staff_id"], get_period(fields)))


class RemovalView(ActorView):
    @extend_schema(
        operation_id="removeSlots", request=SlotRangeSerializer, responses=SlotRangeResultSerializer
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(SlotRangeSerializer, request.data)
        return Response(remove_slots(self.actor, fields["staff_id"], get_period(fields)))
