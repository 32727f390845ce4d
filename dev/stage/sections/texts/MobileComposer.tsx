import { useMutation, useQueryClient } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { isFullNumber } from '../../../../common/dialling';
import { encodeBase64 } from '../../../../common/encoding';
import { outsideApi } from '../outsideApi';
import type { ThreadKey } from './threads';

async function sendMessage(
  { mobile, persona, others }: ThreadKey,
  text: string,
  picture: File | null,
): Promise<void> {
  if (!isFullNumber(persona)) {
    throw new Error('Enter the persona’s number, with its country code.');
  }
  if (!picture && others.length === 0) {
    await outsideApi.post('/texts', { from: mobile, to: persona, text });
    return;
  }
  const files = picture
    ? [
        {
          contentType: picture.type,
          base64: encodeBase64(new Uint8Array(await picture.arrayBuffer())),
        },
      ]
    : [];
  await outsideApi.post('/mms', {
    from: mobile,
    to: [persona, ...others],
    text,
    files,
  });
}

export function MobileComposer({
  threadKey,
}: {
  threadKey: ThreadKey;
}): ReactElement {
  const queryClient = useQueryClient();
  const [text, setText] = useState('');
  const [picture, setPicture] = useState<File | null>(null);
  const { mutate, error, isPending } = useMutation({
    mutationFn: () => sendMessage(threadKey, text, picture),
    onSuccess() {
      setText('');
      setPicture(null);
      return queryClient.invalidateQueries({ queryKey: ['/mobile'] });
    },
  });

  return (
    <form
      className="stack"
      onSubmit={event => {
        event.preventDefault();
        mutate();
      }}
    >
      {picture && (
        <button
          className="button"
          onClick={() => setPicture(null)}
          type="button"
        >
          Remove {picture.name}
        </button>
      )}
      <div className="mobile-composer">
        <label className="button mobile-attach" title="Attach a picture">
          <svg aria-hidden viewBox="0 0 24 24">
            <path d="M12 5v14M5 12h14" />
          </svg>
          <input
            accept="image/*,video/mp4"
            aria-label="Attach a picture"
            onChange={({ target }) => {
              setPicture(target.files?.[0] ?? null);
              target.value = '';
            }}
            type="file"
          />
        </label>
        <input
          aria-label="Text message"
          className="field"
          onChange={event => setText(event.target.value)}
          placeholder="Text message"
          value={text}
        />
        <button
          aria-label="Send text"
          className="button primary"
          disabled={isPending || (!text && !picture)}
        >
          Send
        </button>
      </div>
      {error && (
        <p role="alert">
          {(isAxiosError(error) && error.response?.data.message) ||
            error.message}
        </p>
      )}
    </form>
  );
}
