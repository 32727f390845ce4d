/** Sends an imported file from one correspondent to another, and resolves to the recipient's file id. */
export async function sendFile(sender, recipient, fileId) {
  const { messages } = sender.phone.modules;
  const { id } = await messages.startConversation(
    sender.persona.id,
    recipient.e164,
  );
  await messages.sendMessage(id, { fileId, text: fileId });
  await recipient.waitForMessage({ text: fileId });
  const [row] = await recipient.phone.query(
    'select file_id from messages where text = ?',
    [fileId],
  );
  return row.file_id;
}

/** Like `sendFile`, and resolves to the recipient's downloaded file with its bytes. */
export async function transferFile(sender, recipient, fileId) {
  const receivedId = await sendFile(sender, recipient, fileId);
  const { media } = recipient.phone.modules;
  await media.downloadFile(receivedId);
  return {
    ...(await media.getFile(receivedId)),
    bytes: Buffer.from(await media.readBytes(receivedId)),
  };
}

/** Imports `content` as if the user had chosen it in a picker. */
export async function pickFile(
  { phone, persona },
  content,
  source = 'library',
) {
  const { media } = phone.modules;
  phone.device.mediaControls.chosenFiles.push(content);
  const { files, errors } = await (source === 'documents'
    ? media.pickDocuments(persona.id)
    : media.pickMedia(persona.id, source));
  if (errors.length > 0) {
    throw errors[0];
  }
  return files[0];
}
