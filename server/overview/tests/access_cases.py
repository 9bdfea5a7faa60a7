from test.access import CLINICAL_STAFF, build_patient_case

ACCESS_CASES = {
    "getHome": build_patient_case("patient"),
    "getPatientSummary": build_patient_case(CLINICAL_STAFF),
}
