export const privacy = {
  title: 'Privacy',
  download: {
    title: 'Download my data',
    hint: 'Your account and entries, as a JSON file',
    progress: 'Collecting entries: {{entryCount}}',
    failed: 'The file couldn’t be saved. Free some space and try again.',
  },
  notice: {
    sections: {
      stored: 'What we keep and who sees it',
      protection: 'How it’s protected',
      recipients: 'Who else handles data',
      rights: 'Your rights',
      operator: 'Who is responsible',
    },
    account: {
      title: 'Your account',
      body: 'Your name, e-mail address, sign-in details, language, theme, time zone and notification choices. Your groups see your name, and so does anyone with their invite code. Other members never see your e-mail address.',
    },
    groups: {
      title: 'Groups',
      body: 'The expenses, payments, subscriptions, suggestions and names that you enter or import, and who changed what. A group’s members see them. Someone who has left can still download the entries that involve them.',
    },
    payouts: {
      title: 'Payment details',
      body: 'Your PayPal, Revolut and Satispay handles, IBAN and account holder, if you add them. The current members of your groups see them, so that they can pay you.',
    },
    cards: {
      title: 'Loyalty cards',
      body: 'Each card’s store, code and colour. You see them, and so do the groups that you share them with.',
    },
    receipts: {
      title: 'Receipt photos',
      body: 'The photos that you attach, without location or camera details. The group’s members see them.',
    },
    plan: {
      title: 'Your plan',
      body: 'How many expenses you add each month and, with Pro, the store’s purchase reference and expiry date. We never see your payment card.',
    },
    support: {
      title: 'Support messages',
      body: 'What you write to us, with your e-mail address, language, platform and app version.',
    },
    technical: {
      title: 'Technical records',
      body: 'A random id for each device and a log of your requests, so that nothing counts twice. The times of wrong invite codes, to stop guessing. A push token, if you allow notifications.',
    },
    encryption: {
      title: 'Encryption',
      body: 'Data is encrypted on its way to us and on your phone. IBANs and card codes are also encrypted before we store them. This isn’t end-to-end encryption: our server can decrypt them for the people allowed to see them.',
    },
    permissions: {
      title: 'On your phone',
      body: 'The camera is used only to scan codes and photograph receipts, and Quotino gets only the photos that you pick. It never uses your microphone, location or contacts, and never sees your face or fingerprint. Signing out wipes your data from the phone.',
    },
    hosting: {
      title: 'Hosting',
      body: 'Google Firebase runs sign-in, the database and the server for us, and a storage provider holds the photos. They log IP addresses for security. Data may be processed outside the EU, including in the United States, under their data processing terms.',
    },
    scanner: {
      title: 'Scanning on Android',
      body: 'Google’s ML Kit reads codes on the phone itself. It sends Google usage and diagnostic data, such as the device model, app version, an installation id, timings and errors, but not the image or the code.',
    },
    platforms: {
      title: 'Stores, notifications and payment apps',
      body: 'Apple or Google handles Pro purchases and delivers notifications, whose text includes names and amounts. A payment app gets the payee’s handle and the amount only when you open it.',
    },
    purpose: {
      title: 'Why we use your data',
      body: 'To provide the service that you signed up for (GDPR article 6.1.b), and to keep it secure, which is our legitimate interest (article 6.1.f). Your spending analytics are worked out on your phone. We build no profile of you.',
    },
    retention: {
      title: 'How long we keep it',
      body: 'Until you delete your account. Shared entries, their text and their history then stay under “Former member” until the group is deleted. A deleted expense’s photo goes after a day, and one never attached after 30 days. Our providers’ backups can take 180 days to clear.',
    },
    control: {
      title: 'You’re in control',
      body: 'In Settings you can correct or download your data, or delete your account. Write to us to restrict or object to its use, or with any other request. You can also complain to your data protection authority.',
    },
    contact: 'Write to us',
    revised: 'Last updated {{day}}',
  },
  deletion: {
    sections: {
      groups: 'Your groups',
      deleted: 'What goes',
      kept: 'What stays',
      copy: 'Keep a copy',
    },
    openBalances: 'Deleting your account doesn’t settle a balance. Tap a group to settle up first.',
    groupErased: 'Deleted too: you’re its only member',
    groupPassed: 'Passes to {{name}}',
    identity: {
      title: 'Your account',
      body: 'Your name, e-mail address, payment details, settings and support messages, and the copies on your devices.',
    },
    uploads: {
      title: 'Your cards and receipt photos',
      body: 'Including those that you shared with a group.',
    },
    membership: {
      title: 'Your place in subscriptions',
      body: 'You leave every group. Subscriptions that you added or pay for are paused.',
    },
    entries: {
      title: 'Shared expenses and payments',
      body: 'They keep their titles and notes, and show “Former member” instead of your name, so everyone’s balance stays the same.',
    },
    store: {
      title: 'Cancel Pro in the store',
      body: 'Deleting your account doesn’t end a Pro subscription. If you have one, cancel it in the App Store or Google Play, or it keeps renewing.',
    },
    final: {
      title: 'This can’t be undone',
      body: 'The account {{email}} will be deleted for good.',
    },
    unsent_one: '{{count}} change hasn’t been sent and will be lost.',
    unsent_other: '{{count}} changes haven’t been sent and will be lost.',
    confirmLabel: 'Type {{word}} to confirm',
    confirm: 'Delete my account',
    done: 'Your account has been deleted.',
  },
};
