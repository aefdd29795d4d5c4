export default {
  tabs: {
    Market: 'Market',
    Masters: 'Masters',
    Home: 'Home',
    Tournaments: 'Tournaments',
    Profile: 'Profile',
  },
  shell: {
    brand: 'TamTrade',
    yourAccount: 'Your account',
    pointsBalance: 'Balance: {{points}} points',
    alerts: 'Alerts',
    alertsUnread: 'Alerts, {{unread}} unread',
    screenFailed: 'This screen could not be shown',
    restart: 'Restart the app',
  },
  connection: {
    noAnswer:
      'No answer came, so this may or may not have gone through. The app is finding out, and sending it again will not do it twice.',
    earlierWentThrough:
      'Your earlier try had gone through, so this one was not sent. Send it again only if you want this as well.',
    wentThrough: 'Your last request did go through',
    neverArrived: 'Your last request did not go through. Please send it again.',
    notUpdated: 'These figures could not be updated. Trying again…',
  },
  signIn: {
    tagline: 'Learn the market by following the best',
    promises: {
      practise: { title: 'Practise with ฿1,000,000', text: 'A demo market of 50 Thai shares' },
      copy: {
        title: 'Copy a Master',
        text: 'Get an alert for each trade, or copy it automatically',
      },
      conditions: {
        title: 'Set it and walk away',
        text: 'Orders that wait for your price and volume',
      },
    },
    open: 'Sign in or create account',
    noRealMoney: 'All trading is simulated. No real money moves.',
    expired: 'You were signed out. Sign in again to carry on.',
    failed: 'Sign-in failed, try again',
    titles: { signIn: 'Welcome', signUp: 'New to TamTrade', resetPassword: 'Forgotten password' },
    actions: { signIn: 'Sign in', signUp: 'Create account', resetPassword: 'Save and sign in' },
    username: 'Username',
    usernameHelp: '3–32 letters (a–z), digits, dots, dashes or underscores',
    password: 'Password',
    passwordHelp: 'At least 8 characters',
    code: 'Reset code',
    forgot: 'Forgot your password?',
    askAdmin: 'Ask an administrator for a one-time reset code, then choose a new password here.',
    backToSignIn: 'Back to sign-in',
  },
  firstProfile: {
    title: 'What should we call you?',
    cash: '1,000,000 THB to start with',
    cashText: 'Virtual cash. Reset it whenever you like.',
    start: 'Start trading',
  },
  account: {
    suspended: 'Your account is suspended, so you cannot trade. Contact an administrator.',
    language: 'Language',
    displayName: 'Display name',
    displayNameHelp: '3–20 characters. Other people see it in rankings.',
    newPassword: 'New password',
    signOut: 'Sign out',
  },
};
