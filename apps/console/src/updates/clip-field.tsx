import { LARGEST_CLIP_MB } from '@storm/core/console/update';
import { useMutation } from '@tanstack/react-query';
import { useId, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ClipPlayer } from '../bulletins/previews.tsx';
import { send } from '../data/api.ts';
import { FieldError } from '../ui/fields.tsx';

async function upload(file: File): Promise<string> {
  if (file.size > LARGEST_CLIP_MB * 2 ** 20)
    throw new Error(`That file is larger than ${LARGEST_CLIP_MB} MB.`);
  return (await send<{ clipId: string }>('POST', '/clips', file)).clipId;
}

export function ClipField(): ReactNode {
  const id = useId();
  const { field } = useController({ name: 'content.clipId' });
  const uploading = useMutation({
    mutationKey: ['upload'],
    mutationFn: upload,
    onSuccess: (clipId) => field.onChange(clipId),
  });
  if (field.value) {
    return (
      <div className="buttons">
        <ClipPlayer clipId={field.value} />
        <button type="button" onClick={() => field.onChange(null)}>
          Remove the clip
        </button>
      </div>
    );
  }
  return (
    <div className="field">
      <label htmlFor={id}>Audio clip (optional)</label>
      <input
        id={id}
        type="file"
        accept=".mp3,.m4a,.wav"
        onChange={({ target }) => target.files?.[0] && uploading.mutate(target.files[0])}
      />
      <output className="quiet">
        {uploading.isPending ? 'Uploading…' : `MP3, M4A or WAV, up to ${LARGEST_CLIP_MB} MB.`}
      </output>
      <FieldError message={uploading.error?.message} />
    </div>
  );
}
