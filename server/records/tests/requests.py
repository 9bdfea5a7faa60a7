from uuid import uuid4

from records.tests.factories import build_content


def post_entry(api, patient, kind="episode", *, should_publish=False, client_id=None, **content):
    body = {
        "clientId": client_id or uuid4(),
        "kind": kind,
        "content": build_content(**content),
        "shouldPublish": should_publish,
    }
    return api.post(f"/patients/{patient.id}/record-entries", body)


def post_entry_action(api, entry_id, action, version=1, **body):
    return api.post(f"/record-entries/{entry_id}/{action}", {"version": version, **body})


def put_draft(api, entry_id, version=1, *, should_publish=False, **content):
    body = {
        "version": version,
        "content": build_content(**content),
        "shouldPublish": should_publish,
    }
    return api.put(f"/record-entries/{entry_id}", body)


def put_medication(api, medication, version=1, **fields):
    body = {"name": medication.name, "dose": medication.dose, "repeatable": True, "isActive": True}
    return api.put(f"/medications/{medication.id}", body | {"version": version} | fields)


def get_record(api, patient, **query):
    return api.get(f"/patients/{patient.id}/record", query).json()
