/** Accepted credentials that still need a TOTP code. `enrolment` holds a secret to set up first. */
export interface SecondFactorChallenge {
  username: string;
  password: string;
  enrolment?: {secret: string; uri: string};
}

export type AuthRouteParams = {
  SignIn: undefined;
  Activation: undefined;
  ChoosePassword: {
    activation: {practiceCode: string; birthDate?: string; code: string};
    account: {
      username: string;
      displayName: string;
      practiceName: string;
      isPasswordReset: boolean;
    };
  };
  SecondFactor: SecondFactorChallenge;
};
