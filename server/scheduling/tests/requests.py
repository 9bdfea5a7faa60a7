from datetime import timedelta

from django.utils import timezone


def book_slot(api, patient, slot, **fields):
    body = {"slotId": slot.id, "reason": "Painful left knee", **fields}
    return api.post(f"/patients/{patient.id}/appointments", body)


def move_appointment(api, appointment, slot):
    return api.post(f"/appointments/{appointment.id}/reschedule", {"slotId": slot.id})


def build_range(staff, **fields):
    start = timezone.now()
    end = start + timedelta(days=30)
    return {"staffId": staff.id, "start": start.isoformat(), "end": end.isoformat(), **fields}


def build_pattern(staff, **fields):
    start_date = timezone.now().date() + timedelta(days=2)
    return {
        "staffId": staff.id,
        "type": "inPerson",
        "durationMin": 10,
        "startDate": start_date,
        "endDate": start_date + timedelta(days=6),
        "weekdays": [1, 3],
        "startTime": "08:00",
        "endTime": "08:30",
        **fields,
    }


def post_cancellation(api, appointment):
    return api.post(f"/appointments/{appointment.id}/cancel")
