import { startTransition, useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { EditorResult, EditorValues } from '../../domain/applications/editorForm';
import { applyProposals, NO_PROPOSALS, type Proposals } from '../../domain/applications/proposals';
import { loadFileReaders } from '../../services/importing/loadFileReaders';
import type { Advert } from '../../types/advert.types';
import { today } from '../../utils/days';
import { notify } from '../feedback';

export type RoleForm = UseFormReturn<EditorValues, unknown, EditorResult>;

export interface AdvertReader {
  /** What the posting text gave when it last changed. */
  advert?: Advert;
  /** Call after the user changes the `postingText` field. */
  onPostingChange: (postingText: string) => void;
  /** Reads pasted or shared text, HTML or a link. Returns false if there is posting text already. */
  pasteIfEmpty: (input: string) => boolean;
  applyAdvert: (advert: Advert) => Promise<void>;
  /** Completes a read that is waiting or under way. */
  flush: () => Promise<void>;
}

const TYPING_PAUSE_MS = 600;
/** One change of this many characters is a paste. */
const MIN_PASTE_LENGTH = 12;

/** Fills in the fields of `form` from its posting text. */
export function useAdvertReader(form: RoleForm): AdvertReader {
  const [advert, setAdvert] = useState<Advert>();
  const proposalsRef = useRef<Proposals>(undefined);
  const lastReadTextRef = useRef(form.getValues('postingText'));
  const lengthRef = useRef(form.getValues('postingText').length);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const activeReadRef = useRef(Promise.resolve());

  useEffect(() => {
    // `readPosting` repeats a failed load, and reports it.
    loadFileReaders().catch(() => undefined);
    return () => clearTimeout(timeoutRef.current);
  }, []);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, values }) => {
          // Only a reset of the whole form has no `name`.
          if (name !== undefined) return;
          proposalsRef.current = undefined;
          lastReadTextRef.current = values.postingText;
          lengthRef.current = values.postingText.length;
          setAdvert(undefined);
        },
      }),
    [form],
  );

  const applyAdvert = async (nextAdvert: Advert): Promise<void> => {
    const { readAdvert } = await loadFileReaders();
    // What the user deleted in an earlier edit is not proposed again.
    const wasReviewed = form.getValues('requirements') !== '';
    const previous = proposalsRef.current ?? {
      ...NO_PROPOSALS,
      advert: wasReviewed ? readAdvert(lastReadTextRef.current, today()) : undefined,
    };
    const { values, proposals } = applyProposals(form.getValues(), previous, nextAdvert);
    const { postingText } = nextAdvert;
    for (const [key, value] of Object.entries({ ...values, postingText })) {
      const name = key as keyof typeof values | 'postingText';
      if (value !== form.getValues(name))
        form.setValue(name, value, { shouldValidate: value !== '' });
    }
    void form.trigger('postingText');
    proposalsRef.current = proposals;
    lastReadTextRef.current = postingText;
    lengthRef.current = postingText.length;
    startTransition(() => setAdvert(nextAdvert));
  };

  const readPosting = async (input: string, isPaste: boolean): Promise<void> => {
    const fieldText = form.getValues('postingText');
    const { readAdvert } = await loadFileReaders();
    if (form.getValues('postingText') !== fieldText) return;
    const found = readAdvert(input, today());
    const movesToLinkField = input.trim() === found.details.url && !form.getValues('url');
    const pastedText = movesToLinkField ? '' : found.postingText;
    await applyAdvert({ ...found, postingText: isPaste ? pastedText : input });
  };

  const startRead = (input: string, isPaste: boolean): void => {
    clearTimeout(timeoutRef.current);
    timeoutRef.current = undefined;
    activeReadRef.current = readPosting(input, isPaste).catch(() =>
      notify('The posting could not be read. Fill in the fields yourself.'),
    );
  };

  return {
    advert,
    applyAdvert,
    pasteIfEmpty: (input) => {
      const isEmpty = form.getValues('postingText') === '';
      if (isEmpty) startRead(input, true);
      return isEmpty;
    },
    onPostingChange: (postingText) => {
      const isPaste = Math.abs(postingText.length - lengthRef.current) >= MIN_PASTE_LENGTH;
      lengthRef.current = postingText.length;
      clearTimeout(timeoutRef.current);
      if (isPaste) startRead(postingText, true);
      else
        timeoutRef.current = setTimeout(
          () => startRead(form.getValues('postingText'), false),
          TYPING_PAUSE_MS,
        );
    },
    flush: () => {
      if (timeoutRef.current !== undefined) startRead(form.getValues('postingText'), false);
      return activeReadRef.current;
    },
  };
}
