from test.client import ApiClient
from test.factories import PatientFactory
from test.responses import get_refusal
from triage.models import TriagePublication
from triage.rules.files import load_latest_question_set
from triage.selectors.question_sets import load_stored_question_set


def put_publication(gp_api, set_id="default-1"):
    return gp_api.put("/triage/publication", {"questionSetId": set_id})


def test_patient_gets_only_red_flags_and_contact_routes_before_publication(patient_api):
    question_set = patient_api.get("/triage/question-set").json()

    assert question_set["startFlowId"] == "unpublished"
    assert [question["id"] for question in question_set["questions"]] == [
        "red_flags_vital",
        "red_flags_other",
        "contact_route",
    ]


def test_gp_reads_the_whole_set_before_publication(gp_api):
    status = gp_api.get("/triage/publication").json()

    assert status["publication"] is None
    assert len(status["latestSet"]["questions"]) == len(load_latest_question_set().questions)


def test_publication_gives_the_set_to_this_practice_only(gp, gp_api, patient_api):
    publication = put_publication(gp_api).json()["publication"]

    other_api = ApiClient(PatientFactory().user)
    assert publication["publishedByName"] == gp.display_name
    assert patient_api.get("/triage/question-set").json()["startFlowId"] == "start"
    assert other_api.get("/triage/question-set").json()["startFlowId"] == "unpublished"


def test_stored_set_equals_its_file(gp_api):
    put_publication(gp_api)
    load_stored_question_set.cache_clear()

    stored_set = load_stored_question_set("default-1")

    assert stored_set == load_latest_question_set()


def test_publishing_twice_records_one_publication(gp_api):
    put_publication(gp_api)
    put_publication(gp_api)

    assert TriagePublication.objects.count() == 1


def test_set_other_than_the_latest_is_refused(gp_api):
    response = put_publication(gp_api, "default-0")

    assert get_refusal(response) == (409, "triage_set_outdated")
