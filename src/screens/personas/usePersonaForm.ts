import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { useSuggestLocalPart } from '../../modules/addresses/hooks';
import { personaFormSchema } from './formSchemas';
import type { PersonaFormValues } from './formSchemas';

/** Starts with `defaultValues` and a suggested local part. */
export function usePersonaForm(
  defaultValues: Omit<PersonaFormValues, 'localPart'>,
): UseFormReturn<PersonaFormValues> {
  const [localPart] = useState(useSuggestLocalPart());
  return useForm<PersonaFormValues>({
    resolver: zodResolver(personaFormSchema),
    mode: 'onChange',
    defaultValues: { ...defaultValues, localPart },
  });
}
