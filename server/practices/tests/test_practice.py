import pytest


def build_period(weekday, opens, closes):
    return {"weekday": weekday, "opens": opens, "closes": closes}


def test_patients_see_the_changed_details(admin_api, patient_api):
    changes = {
        "phone": "+31 (30) 555-0101",
        "outOfHoursPhone": "",
        "address": "Lindelaan 14, Utrecht",
        "replyTimeWorkingDays": 1,
    }

    admin_api.patch("/practice", changes)

    assert patient_api.get("/me").json()["practice"].items() >= changes.items()


def test_opening_hours_are_stored_in_order(admin_api):
    periods = [
        build_period(1, "08:00", "12:00"),
        build_period(1, "12:00", "17:00"),
        build_period(2, "08:00", "17:00"),
    ]

    response = admin_api.patch("/practice", {"openingHours": periods[::-1]})

    assert response.json()["openingHours"] == periods


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("phone", "", "blank"),
        ("phone", "030 555 0101;ext", "invalid"),
        ("outOfHoursPhone", "112", "invalid"),
        ("replyTimeWorkingDays", 0, "min_value"),
        ("openingHours", [build_period(1, "17:00", "08:00")], "closes_before_opens"),
        ("openingHours", [build_period(1, "08:00", "25:00")], "invalid"),
        ("openingHours", [build_period(1, "08:00", "13:00")] * 2, "periods_overlap"),
    ],
)
def test_invalid_detail_is_refused(admin_api, field, value, expected):
    assert admin_api.patch("/practice", {field: value}).json()["fields"] == {field: [expected]}


def test_practice_code_and_connection_cannot_be_changed(admin_api, practice):
    response = admin_api.patch("/practice", {"agbCode": "09999999", "connected": False})

    assert response.json()["agbCode"] == practice.agb_code
    assert admin_api.get("/me").status_code == 200


def test_requiring_the_second_factor_signs_out_staff_only(admin_api, gp_api, patient_api):
    admin_api.patch("/practice", {"requiresSecondFactor": True})

    clients = [admin_api, gp_api, patient_api]
    assert [client.get("/me").status_code for client in clients] == [401, 401, 200]


def test_unchanged_second_factor_setting_signs_nobody_out(admin_api, practice):
    practice.requires_second_factor = True
    practice.save()

    admin_api.patch("/practice", {"requiresSecondFactor": True})

    assert admin_api.get("/me").status_code == 200
