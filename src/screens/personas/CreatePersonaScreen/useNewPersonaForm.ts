import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { useSuggestLocalPart } from '../../../modules/addresses/hooks';
import type { Persona } from '../../../modules/personas/types';
import { PERSONA_COLOURS } from '../../../theme';
import { newPersonaFormSchema } from '../formSchemas';
import type { NewPersonaFormValues } from '../formSchemas';

/** Starts with a suggested address and a colour that none of `personas` has. */
export function useNewPersonaForm(
  personas: Persona[],
): UseFormReturn<NewPersonaFormValues> {
  const [localPart] = useState(useSuggestLocalPart());
  const unusedColour = PERSONA_COLOURS.find(colour =>
    personas.every(persona => persona.colour !== colour),
  );
  return useForm<NewPersonaFormValues>({
    resolver: zodResolver(newPersonaFormSchema),
    mode: 'onChange',
    defaultValues: {
      name: '',
      colour: unusedColour ?? PERSONA_COLOURS[0],
      note: '',
      expiresAt: null,
      includeNumber: true,
      includeAddress: false,
      localPart,
      addressExpiresAt: null,
    },
  });
}
