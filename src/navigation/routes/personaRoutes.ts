import { CreatePersonaScreen } from '../../screens/personas/CreatePersonaScreen';
import { EditPersonaScreen } from '../../screens/personas/EditPersonaScreen';
import { NewAddressScreen } from '../../screens/personas/NewAddressScreen';
import { NumberPickerScreen } from '../../screens/personas/NumberPickerScreen';

/** On the root stack, since no persona exists yet. */
export type PersonaCreationParamList = {
  CreatePersona: undefined;
};

export const personaCreationScreens = {
  CreatePersona: CreatePersonaScreen,
};

export type PersonaParamList = {
  EditPersona: undefined;
  NewAddress: undefined;
  NumberPicker: undefined;
};

export const personaScreens = {
  EditPersona: EditPersonaScreen,
  NewAddress: NewAddressScreen,
  NumberPicker: NumberPickerScreen,
};
