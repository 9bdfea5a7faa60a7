from uuid import uuid4


def post_request(api, patient, *medications, client_id=None, note=""):
    medication_ids = [medication.id for medication in medications]
    body = {"clientId": client_id or uuid4(), "medicationIds": medication_ids, "note": note}
    return api.post(f"/patients/{patient.id}/repeat-requests", body)


def post_decision(api, items, status="approved", **fields):
    decisions = [{"itemId": item.id, "status": status, **fields} for item in items]
    return api.post(f"/repeat-requests/{items[0].request_id}/decisions", {"decisions": decisions})


def post_ready(api, item):
    return api.post(f"/repeat-requests/{item.request_id}/ready", {"itemIds": [item.id]})


def post_withdrawal(api, item):
    return api.post(f"/repeat-requests/{item.request_id}/withdraw")


def put_staff_note(api, item, note, previous_note=""):
    body = {"note": note, "previousNote": previous_note}
    return api.put(f"/repeat-requests/{item.request_id}/staff-note", body)


def get_repeats(api, patient):
    return api.get(f"/patients/{patient.id}/repeat-requests").json()
