export type AttachmentsRouteParams = {
  AttachmentViewer: {attachmentId: string; fileName: string; mimeType: string};
};
