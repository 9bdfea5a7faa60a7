from datetime import date

import factory
from factory.django import DjangoModelFactory

from accounts.models import Language, Patient, Practice, ProxyGrant, Role, User


class PracticeFactory(DjangoModelFactory):
    class Meta:
        model = Practice

    name = factory.Sequence(lambda index: f"Practice {index}")
    agb_code = factory.Sequence(lambda index: f"01{index:06}")
    phone = "030 555 0100"
    requires_second_factor = False


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    practice = factory.SubFactory(PracticeFactory)
    username = factory.Sequence(lambda index: f"user{index}")
    display_name = factory.Sequence(lambda index: f"User {index}")
    role = Role.ASSISTANT
    language = Language.ENGLISH


class PatientFactory(DjangoModelFactory):
    class Meta:
        model = Patient

    practice = factory.SubFactory(PracticeFactory)
    user = factory.SubFactory(
        UserFactory, practice=factory.SelfAttribute("..practice"), role=Role.PATIENT
    )
    given_name = "Anna"
    family_name = factory.Sequence(lambda index: f"Family{index}")
    birth_date = date(1968, 3, 14)


class ProxyGrantFactory(DjangoModelFactory):
    class Meta:
        model = ProxyGrant

    patient = factory.SubFactory(PatientFactory)
    practice = factory.SelfAttribute("patient.practice")
    user = factory.LazyAttribute(lambda grant: PatientFactory(practice=grant.practice).user)
    granted_by = factory.SubFactory(UserFactory, practice=factory.SelfAttribute("..practice"))
    relationship = ProxyGrant.Relationship.CARER
    has_consent = True
