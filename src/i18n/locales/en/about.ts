export const about = {
  title: 'About',
  version: (version: string) => `Version ${version}`,
  story:
    'In a rally, the co-driver calls the road ahead from pace notes. Pacenote does the same for you, and keeps the figures of every drive.',
  features: {
    recording: {
      title: 'Every drive on record',
      body: 'Distance, speed, stops and 0–100, even with the screen locked.',
    },
    navigation: {
      title: 'Guidance in your colours',
      body: 'Spoken turn-by-turn directions on the map theme you choose.',
    },
    privacy: {
      title: 'Yours alone',
      body: 'No account, no adverts and no analytics. Your drives stay on this phone.',
    },
  },
  privacy: {
    title: 'Privacy',
    summary: {
      title: 'Your drives are yours',
      body: 'Pacenote has no accounts, adverts, analytics or crash reporting, and never uploads a drive.',
    },
    sections: [
      {
        title: 'Kept on this phone',
        items: [
          {
            title: 'Drives',
            body: 'Your positions are stored only while you record. Saving a drive erases them and keeps its times, figures and speed chart. A drive that ends at your destination is titled with its name or address, and you can rename it.',
          },
          {
            title: 'Destinations',
            body: 'The route you’re following is stored until you end it. Home, Work, your saved places and your last 10 destinations are listed in Search.',
          },
          {
            title: 'Settings',
            body: 'Your preferences, where the map last was, recently shown map images, the region’s list of districts, and whether your subscription is active or pending.',
          },
          {
            title: 'Copies',
            body: 'A copy of each file you export stays until Pacenote next starts. If your drive log is ever damaged, the damaged file is kept aside with the drives, places and positions it held, until you remove the app.',
          },
        ],
      },
      {
        title: 'What leaves this phone',
        items: [
          {
            title: 'Searches',
            body: 'The words you type go to the Pacenote server, with the district shown under them, such as “near Lombok”. Your phone picks that name from a list that it downloads, and sends no coordinates or identifier. Tap the district to remove it, or turn off Search nearby in Settings. Pasted coordinates and links are read on this phone.',
          },
          {
            title: 'Routes',
            body: 'To calculate a route, and again as you move with a planned route on screen or leave your route, the server receives two points: where you are and where you’re going. It keeps no record of searches, points or IP addresses.',
          },
          {
            title: 'Map requests',
            body: 'Maps come from Mapbox and are shown in your phone’s own map view, made by Apple or Google. These companies can see your IP address and the area on screen, under their own privacy policies.',
          },
          {
            title: 'Spoken directions',
            body: 'Your phone’s own speech engine reads them out. On Android you choose that engine, and some use an online voice.',
          },
          {
            title: 'Purchases',
            body: 'Your app store handles the subscription. Pacenote learns only whether it is active, and until when.',
          },
          {
            title: 'Files you export',
            body: 'A spreadsheet or backup goes only where you send it, and anyone who has it can read it. Both hold your drives’ titles, times and figures. A backup also holds your settings and where your saved places are, including Home and Work.',
          },
          {
            title: 'Your phone’s backups',
            body: 'On iPhone, your iCloud or computer backup includes your drives, your saved places, any route or recording in progress, and any damaged file. On Android, Pacenote is left out of cloud backups.',
          },
        ],
      },
      {
        title: 'In your hands',
        items: [
          {
            title: 'Deleting',
            body: 'Swipe a drive or tap Clear history in Log, and remove saved places and recent destinations in Search. Removing the app erases everything it holds on this phone.',
          },
          {
            title: 'Location access',
            body: 'Pacenote uses your location while the app is open, and in the background only while you record, navigate or use the car display. You can withdraw access in your phone’s settings.',
          },
        ],
      },
    ],
  },
  terms: {
    title: 'Terms of use',
    summary: {
      title: 'The road comes first',
      body: 'By using Pacenote you agree to these terms. You alone are responsible for how you drive.',
    },
    sections: [
      {
        title: 'Driving',
        items: [
          {
            title: 'Keep your attention on the road',
            body: 'Set your destination and start recording before you move off. Keep the phone in a holder, and follow the local law on using it in a vehicle.',
          },
          {
            title: 'The 0–100 timer',
            body: 'Time a run only where it is safe and lawful, such as on a closed track. Never race, break a speed limit or put anyone at risk to set a time.',
          },
          {
            title: 'Directions are suggestions',
            body: 'Maps can be wrong or out of date, and routes take no account of live traffic, closures or your vehicle’s size. Signs, signals and road conditions always take priority.',
          },
          {
            title: 'Figures are estimates',
            body: 'Speeds, distances and times come from your phone’s GPS. They don’t replace your speedometer and aren’t certified measurements.',
          },
        ],
      },
      {
        title: 'Pacenote Car',
        items: [
          {
            title: 'What you pay for',
            body: 'Everything on your phone is free. The subscription adds the car display, and needs a compatible car.',
          },
          {
            title: 'Renewing and cancelling',
            body: 'Your app store charges the price shown when you confirm, and again each period until you cancel. Cancel in your store account at least 24 hours before renewal; you keep access until the paid period ends. The store also handles refunds.',
          },
        ],
      },
      {
        title: 'General',
        items: [
          {
            title: 'Availability',
            body: 'Maps, search and routes need a connection and may be interrupted. Your network’s data charges apply. Drives are kept only on your phone, so Pacenote can’t recover them for you.',
          },
          {
            title: 'Liability',
            body: 'Pacenote is provided as it is. As far as the law allows, its makers are not liable for fines, loss or damage that arise from its use. Your statutory rights are not affected.',
          },
        ],
      },
    ],
  },
  licenses: {
    title: 'Licences',
    credits: {
      title: 'Maps, type and icons',
      items: [
        {
          title: 'OpenStreetMap',
          body: 'Maps, places and routes use data ©\u00a0OpenStreetMap contributors, under the Open Database Licence.',
        },
        {
          title: 'Mapbox',
          body: 'Map styles and tiles ©\u00a0Mapbox. Satellite imagery ©\u00a0Maxar.',
        },
        { title: 'Source Sans 3', body: 'Typeface by Adobe, under the SIL Open Font Licence 1.1.' },
        {
          title: 'Ionicons and Material Icons',
          body: 'By Ionic, under the MIT Licence, and by Google, under the Apache Licence 2.0.',
        },
      ],
    },
    software: 'Open-source software',
  },
};
