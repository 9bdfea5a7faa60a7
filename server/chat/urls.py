from django.urls import path

from chat.views import inbox, templates, threads

urlpatterns = [
    path("patients/<uuid:patient_id>/threads", threads.ThreadListView.as_view()),
    path("threads/<uuid:thread_id>/messages", threads.MessageListView.as_view()),
    path("threads/<uuid:thread_id>", threads.ThreadView.as_view()),
    path("threads/<uuid:thread_id>/read", threads.ReadThreadView.as_view()),
    path("threads/<uuid:thread_id>/claim", inbox.ClaimThreadView.as_view()),
    path("threads/<uuid:thread_id>/unassign", inbox.UnassignThreadView.as_view()),
    path("threads/<uuid:thread_id>/forward", inbox.ForwardThreadView.as_view()),
    path("threads/<uuid:thread_id>/close", inbox.CloseThreadView.as_view()),
    path("patients/<uuid:patient_id>/message-recipient", inbox.RecipientView.as_view()),
    path("inbox", inbox.InboxView.as_view()),
    path("inbox/search", inbox.InboxSearchView.as_view()),
    path("reply-templates", templates.TemplateListView.as_view()),
    path("reply-templates/<uuid:template_id>", templates.TemplateView.as_view()),
]
