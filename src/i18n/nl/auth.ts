import type {auth as english} from '../en/auth';
import type {Translation} from '../translation';

export const auth: Translation<typeof english> = {
  signIn: 'Inloggen',
  username: 'Gebruikersnaam',
  password: 'Wachtwoord',
  errors: {
    invalid_credentials: 'Deze gebruikersnaam of dit wachtwoord klopt niet.',
  },
};
