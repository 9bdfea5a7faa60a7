"""Four weeks of slots for both GPs, with appointments before and after today."""

from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from django.utils import timezone

from dev.demo.practice import DemoPractice
from scheduling.models import Appointment, AppointmentState, ConsultType, Slot, SlotState
from scheduling.periods import Period, get_local_date

DURATION_MIN = 10
WORKING_DAY_OFFSETS = range(-2, 18)
SLOT_TIMES = {
    ("gp", ConsultType.IN_PERSON): "08:00 08:30 09:00 09:40 10:20 11:00 13:30 14:50",
    ("gp", ConsultType.VIDEO): "12:00 14:20 15:30",
    ("locum", ConsultType.IN_PERSON): "09:10 10:00 11:40 16:10",
    ("locum", ConsultType.VIDEO): "13:00 16:30",
}
BLOCKED_DAY_OFFSET = 7
VIDEO_CONSULT_LEAD_TIME = timedelta(minutes=8)


class DemoAppointment(NamedTuple):
    patient: str
    clinician: str
    working_day_offset: int
    wall_time: str
    reason: str
    outcome: str = AppointmentState.COMPLETED


APPOINTMENTS = [
    DemoAppointment("patient", "gp", -60, "09:00", "Yearly diabetes check"),
    DemoAppointment("patient", "locum", -14, "10:00", "Dizzy when standing up"),
    DemoAppointment("patient", "locum", 3, "09:10", "Painful left knee"),
    DemoAppointment("senior", "gp", -20, "11:00", "Short of breath on the stairs"),
    DemoAppointment("senior", "gp", 1, "08:30", "Swollen ankles"),
    DemoAppointment("senior", "gp", 4, "14:20", "Talk about my water tablets"),
    DemoAppointment("senior", "gp", 12, "10:20", "Heart check-up"),
    DemoAppointment("child", "gp", 0, "09:00", "Earache since the weekend"),
    DemoAppointment("parent", "gp", 0, "10:20", "Headaches in the morning"),
    DemoAppointment("parent", "gp", 2, "12:00", "Blood test results"),
    DemoAppointment("traveller", "gp", -1, "08:00", "Sore shoulder", AppointmentState.NO_SHOW),
    DemoAppointment("traveller", "gp", 0, "13:30", "Vaccinations for a trip to Peru"),
    DemoAppointment("newcomer", "gp", 1, "11:00", "First visit as a new patient"),
    DemoAppointment("newcomer", "locum", 2, "16:10", "Have a mole checked"),
]


def add_working_days(day: date, offset: int) -> date:
    """A `day` in the weekend counts as the following Monday."""
    monday = day - timedelta(days=day.weekday())
    week_count, weekday = divmod(min(day.weekday(), 5) + offset, 5)
    return monday + timedelta(weeks=week_count, days=weekday)


def build_slot(demo: DemoPractice, clinician: str, consult_type: str, start: datetime) -> Slot:
    return Slot(
        practice=demo.practice,
        staff=demo.staff[clinician],
        start=start,
        end=start + timedelta(minutes=DURATION_MIN),
        duration_min=DURATION_MIN,
        type=consult_type,
    )


def build_appointment(
    demo: DemoPractice, slot: Slot, persona: str, reason: str, state: str
) -> Appointment:
    slot.state = SlotState.BOOKED
    return Appointment(
        practice=demo.practice,
        patient=demo.patients[persona],
        slot=slot,
        staff=slot.staff,
        start=slot.start,
        end=slot.end,
        duration_min=slot.duration_min,
        type=slot.type,
        reason=reason,
        state=state,
        booked_by=demo.patients[persona].user or demo.staff["assistant"],
    )


def build_regular_slots(demo: DemoPractice, now: datetime) -> dict[tuple[str, int, str], Slot]:
    """Returns the slots by clinician, working day offset and wall-clock time."""
    zone = ZoneInfo(demo.practice.timezone)
    slots = {}
    for offset in {*WORKING_DAY_OFFSETS, *(spec.working_day_offset for spec in APPOINTMENTS)}:
        day = add_working_days(get_local_date(now, zone), offset)
        for (clinician, consult_type), wall_times in SLOT_TIMES.items():
            for wall_time in wall_times.split():
                start = datetime.combine(day, time.fromisoformat(wall_time), zone).astimezone(UTC)
                slot = build_slot(demo, clinician, consult_type, start)
                slot.state = SlotState.BLOCKED if offset == BLOCKED_DAY_OFFSET else SlotState.FREE
                slots[clinician, offset, wall_time] = slot
    return slots


def seed_scheduling(demo: DemoPractice) -> None:
    now = timezone.now().replace(second=0, microsecond=0)
    video_slot = build_slot(demo, "gp", ConsultType.VIDEO, now + VIDEO_CONSULT_LEAD_TIME)
    video_period = Period(video_slot.start, video_slot.end)
    slots = {
        key: slot
        for key, slot in build_regular_slots(demo, now).items()
        if not video_period.overlaps(Period(slot.start, slot.end))
    }
    appointments = [
        build_appointment(
            demo, video_slot, "patient", "Blood pressure results", AppointmentState.BOOKED
        )
    ]
    for spec in APPOINTMENTS:
        if slot := slots.get((spec.clinician, spec.working_day_offset, spec.wall_time)):
            state = spec.outcome if slot.end < now else AppointmentState.BOOKED
            appointments.append(build_appointment(demo, slot, spec.patient, spec.reason, state))
    Slot.objects.bulk_create([video_slot, *slots.values()])
    Appointment.objects.bulk_create(appointments)
