import re

import pytest
from django.core.management import CommandError, call_command

from accounts.models import Practice, SecondFactor, User

OPTIONS = {
    "name": "De Eik",
    "agb_code": "00012345",
    "phone": "030 555 0100",
    "admin_name": "Ruben de Boer",
}


def post_printed_code(api, output):
    practice_code, code = re.findall(r"code: +(\S+)", output)
    return api.post("/activate", {"practiceCode": practice_code, "code": code}).json()


def test_create_practice_prints_the_code_of_the_first_admin(anonymous_api):
    output = call_command("create_practice", **OPTIONS)

    assert post_printed_code(anonymous_api, output)["username"] == "r.deboer"
    assert User.objects.get().role == "admin"
    assert Practice.objects.get().requires_second_factor


@pytest.mark.parametrize(("option", "value"), [("agb_code", "12345"), ("timezone", "Utrecht")])
def test_create_practice_names_an_invalid_option(db, option, value):
    with pytest.raises(CommandError, match=option):
        call_command("create_practice", **{**OPTIONS, option: value})


def test_create_practice_refuses_a_practice_code_in_use(practice):
    with pytest.raises(CommandError, match="existing practice"):
        call_command("create_practice", **{**OPTIONS, "agb_code": practice.agb_code})


def test_issue_staff_code_prints_a_reset_code(admin, anonymous_api):
    output = call_command("issue_staff_code", admin.username)

    assert post_printed_code(anonymous_api, output)["isPasswordReset"]


def test_reset_second_factor_works_for_the_last_admin(admin, admin_api):
    SecondFactor.objects.create(user=admin, encrypted_secret="secret", last_timecode=1)

    call_command("reset_second_factor", admin.username)

    assert not SecondFactor.objects.exists()
    assert admin_api.get("/me").status_code == 401


def test_staff_command_refuses_a_patient(patient):
    with pytest.raises(CommandError, match="not an active staff member"):
        call_command("issue_staff_code", patient.user.username)
