export default {
  errors: {
    userNotFound: 'This user does not exist',
    lastAdmin: 'The last admin cannot be suspended or deleted. Make another admin first.',
    pointAmount: 'Enter a whole number from 0 to 100,000',
  },
  notices: {
    accountSuspended: 'An admin suspended your account. You cannot trade until it is restored.',
    accountRestored:
      'Your account is restored. Strategies and follows stay off until you start them again.',
  },
  admin: {
    title: 'Admin',
    manageTournaments: 'Manage tournaments',
    newTournament: 'New tournament',
    editTournament: 'Edit tournament',
    tournamentName: 'Name',
    tournamentSaved: 'Tournament saved',
    windowHelp: 'Times are Bangkok time. Fills count from the start up to, not including, the end.',

    pointRules: 'Point rules',
    rulesHelp:
      'Changes apply from now on. Points already earned, and the prizes of running tournaments, stay as they are.',
    rulesSaved: 'Point rules saved',
    rules: {
      trade: 'Per filled order',
      tradeDailyCap: 'Most points from orders in a day',
      copied: 'To a Master per copied trade',
      streak: 'Per {{days}}-day streak',
      rank: 'Tournament rank {{rank}}',
    },

    users: 'Users',
    findUser: 'Display name or username',
    noUsers: 'Nobody found',
    noUsersText: 'Type the beginning of a display name or a username.',
    suspended: 'Suspended',
    suspendSelf: {
      title: 'Suspend your own account?',
      message:
        'This is you. Your unfilled orders are cancelled, your strategies and follows stop, and you lose the admin screens until another admin restores you.',
      confirm: 'Suspend myself',
    },
    discardTournament: 'This tournament has not been saved.',
    discardRules: 'These point rules have not been saved.',
    narrowSearch: 'Only the first {{shown}} matches are shown. Type more to narrow them.',
    suspend: {
      button: 'Suspend',
      title: 'Suspend {{name}}?',
      message:
        'Their unfilled orders are cancelled, and their strategies and follows stop. They cannot trade, be ranked or win prizes until you restore them.',
      confirm: 'Suspend',
      done: '{{name}} is suspended',
    },
    restore: {
      button: 'Restore',
      title: 'Restore {{name}}?',
      message: 'They can trade again. Cancelled orders, strategies and follows do not restart.',
      confirm: 'Restore',
      done: '{{name}} is restored',
    },
    resetCode: {
      button: 'Reset code',
      title: 'Issue a password-reset code for {{name}}?',
      message:
        'Whoever has the code can set a new password, so check who is asking. Any earlier code stops working.',
      confirm: 'Issue code',
      issued: 'Give this code to {{name}}. It works once, until {{time}}, and is not shown again.',
    },

    simulatedMasters: 'Simulated Masters',
    noSimulatedMasters: 'This server has no simulated Masters',
    trading: 'Trading · Followers: {{followers}}',
    retired: 'Retired',
    retire: {
      title: 'Retire {{name}}?',
      message:
        'This Master stops trading and leaves the ranking for good. Followers are told, and keep their shares.',
      confirm: 'Retire',
      done: '{{name}} is retired',
    },

    log: 'Action log',
    emptyLog: 'No admin actions yet',
    actions: {
      tournamentCreated: 'Created the tournament {{name}}',
      tournamentEdited: 'Edited the tournament {{name}}',
      pointRulesSet:
        'Set points: order {{trade}} (up to {{tradeDailyCap}} a day), copy {{copied}}, streak {{streak}}, ranks {{ranks}}',
      userSuspended: 'Suspended {{user}}',
      userRestored: 'Restored {{user}}',
      resetCodeIssued: 'Issued a password-reset code for {{user}}',
      bioCleared: 'Cleared the bio of {{user}}',
      noteCleared: 'Cleared an order’s note by {{user}}',
      masterRetired: 'Retired the simulated Master {{user}}',
    },
  },
};
