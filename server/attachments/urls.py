from django.urls import path

from attachments import views

urlpatterns = [
    path("attachments", views.AttachmentListView.as_view()),
    path("attachments/<uuid:attachment_id>", views.AttachmentView.as_view()),
    path("attachments/<uuid:attachment_id>/thumbnail", views.ThumbnailView.as_view()),
]
