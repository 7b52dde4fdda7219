export const subscription = {
  productName: 'Pacenote Car',
  subscribe: 'Subscribe',
  restore: 'Restore',
  manage: 'Manage',
  status: {
    checking: 'Checking your subscription',
    purchasePending: 'Purchase pending',
    restoring: 'Restoring…',
    notSubscribed: 'Not subscribed',
    subscribed: 'Subscribed',
    subscribedUntil: (date: string) => `Subscribed until ${date}`,
    unknown: 'Couldn’t check with the store',
  },
  restoreResults: {
    cancelled: 'Restore cancelled',
    restored: 'Pacenote Car restored',
    nothingToRestore: 'No subscription to restore on this store account',
    failed: 'Your purchases couldn’t be restored. Try again.',
    offline: 'Restoring needs a connection',
    unavailable: 'The store isn’t available on this phone',
  },
  paywall: {
    headline: { lead: 'Every drive, on', accent: 'your car’s screen' },
    subscribedHeadline: { lead: 'You’re all set for', accent: 'your car’s screen' },
    illustration: 'A car display showing a themed map, the route and the next turn',
    benefits: {
      navigation: 'Turn-by-turn on your themed map',
      search: 'Search and start from the car',
      recording: 'Live speed, distance and summary',
    },
    plans: 'Plans',
    loadingPlans: 'Loading plans',
    periods: { month: 'month', year: 'year' },
    planLabel: (title: string, price: string, period: string) => `${title}, ${price} a ${period}`,
    renewal: (price: string, period: string) =>
      `${price} a ${period}, renews automatically.\nCancel any time in your store account.`,
    renewalWithoutPrice: 'Renews automatically.\nCancel any time in your store account.',
    purchasing: 'Subscribing…',
    terms: 'Terms',
    privacy: 'Privacy',
    subscribed: {
      title: 'Pacenote Car is active',
      body: 'Connect your phone to the car and open Pacenote on its display.',
      connectedBody: 'Pacenote is now open on your car’s display.',
    },
    checking: {
      title: 'Checking your subscription',
      body: 'The store accepted your purchase, so there’s no need to buy again. The car display opens by itself.',
    },
    pending: {
      title: 'Your purchase is pending',
      body: 'The store is waiting for approval or payment. The car display opens by itself when it goes through.',
    },
    showPlans: 'See plans',
    planFailures: {
      offline: { title: 'Plans need a connection', body: 'Check your signal and try again.' },
      unavailable: {
        title: 'The store isn’t available',
        body: 'You can’t subscribe right now. Everything on your phone stays free.',
      },
      failed: { title: 'Plans couldn’t be loaded', body: 'The store had a problem. Try again.' },
    },
    purchaseFailures: {
      offline: {
        title: 'Subscribing needs a connection',
        body: 'Check your signal and try again.',
      },
      unavailable: {
        title: 'The store isn’t available',
        body: 'Check that purchases are allowed on this phone.',
      },
      failed: {
        title: 'The purchase didn’t go through',
        body: 'Check the payment method in your store account and try again.',
      },
      cancelled: { title: 'Purchase cancelled', body: 'You haven’t been charged.' },
    },
  },
};
