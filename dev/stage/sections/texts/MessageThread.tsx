import type { ReactElement } from 'react';
import type { MobileMessage } from '../../../outside/texts/types';

function Attachment({
  contentType,
  url,
}: MobileMessage['files'][number]): ReactElement {
  switch (contentType.split('/')[0]) {
    case 'image':
      return <img alt="Picture" src={url} />;
    case 'video':
      return <video controls src={url} />;
    case 'audio':
      return <audio controls src={url} />;
    default:
      return (
        <a download href={url}>
          {contentType}
        </a>
      );
  }
}

function Bubble({ message }: { message: MobileMessage }): ReactElement {
  // The capture group puts links at the odd indexes.
  const parts = message.text.split(/(https?:\/\/\S+)/);
  return (
    <li className={message.isFromServer ? 'received' : 'sent'}>
      {message.files.map(file => (
        <Attachment key={file.url} {...file} />
      ))}
      {message.text && (
        <p>
          {parts.map((part, index) =>
            index % 2 === 1 ? (
              <a href={part} key={index} rel="noreferrer" target="_blank">
                {part}
              </a>
            ) : (
              part
            ),
          )}
        </p>
      )}
      <small className="muted">{message.protocol}</small>
    </li>
  );
}

export function MessageThread({
  messages,
}: {
  messages: MobileMessage[];
}): ReactElement {
  return (
    <div
      aria-label="Text thread"
      className="mobile-thread"
      role="log"
      tabIndex={0}
    >
      {messages.length === 0 ? (
        <p className="muted">
          Text any outside number from a persona, or write to a persona’s number
          here.
        </p>
      ) : (
        <ol>
          {messages.map((message, index) => (
            <Bubble key={index} message={message} />
          ))}
        </ol>
      )}
    </div>
  );
}
