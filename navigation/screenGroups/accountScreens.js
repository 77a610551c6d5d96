import LoginScreen from '../../screens/LoginScreen';

export const signedOutScreens = { Login: LoginScreen };

/** Screens that an emailed link opens, whether or not someone is signed in. */
export const linkScreens = {};

export const settingsScreens = {};
