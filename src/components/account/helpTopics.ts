interface HelpTopic {
  title: string;
  icon: string;
  entries: { question: string; answer: string }[];
}

export const HELP_TOPICS: HelpTopic[] = [
  {
    title: 'Getting started',
    icon: 'flag-outline',
    entries: [
      {
        question: 'Where do I begin?',
        answer:
          'Fill the Evidence tab first, by hand or from an old CV. Then add a role on the Applications tab and paste its posting. From there, Assess fit shows what your evidence covers, and Tailor CV makes a CV for that role.',
      },
      {
        question: 'Can I bring in what I already have?',
        answer:
          'Yes. The Evidence tab imports a Word CV, pasted text, a JSON Resume file or LinkedIn’s data export, and on the website a PDF too. The Applications tab imports a CSV or Excel spreadsheet. You check a preview before anything is saved.',
      },
      {
        question: 'Where do certificates, languages and projects go?',
        answer:
          'Certificates and licences are courses, languages are skills, and volunteering is experience. A project or an award is an achievement that is not linked to a job.',
      },
    ],
  },
  {
    title: 'Applications and CVs',
    icon: 'briefcase-outline',
    entries: [
      {
        question: 'What do covered and partial mean?',
        answer:
          'A requirement is covered when your evidence shares two or more of its keywords, or when it names one of your skills or tools. One shared keyword makes it partial. This describes your evidence, and does not predict who is hired.',
      },
      {
        question: 'Does editing my evidence change my CVs?',
        answer:
          'Not by itself. A CV is a copy. When the evidence behind it changes, its editor offers you the correction, and you decide.',
      },
      {
        question: 'Which version did I send to an employer?',
        answer:
          'Exporting an application’s CV or letter keeps a frozen copy on that application. Later edits never change it.',
      },
      {
        question: 'What happens when I delete an application?',
        answer:
          'Its posting, timeline, notes, assessments, letter and frozen copies go with it. Its tailored CV stays on the CVs tab, without the link.',
      },
    ],
  },
  {
    title: 'AI help',
    icon: 'creation',
    entries: [
      {
        question: 'Do I have to use AI?',
        answer:
          'No. Tracking, fit, tailoring by hand, imports and exports all work without it. AI is off until you allow it, and you can turn it off again on the Account tab.',
      },
      {
        question: 'How do guided and light tailoring differ?',
        answer:
          'Light tailoring changes only your summary and the order of bullets. Guided improvement can suggest a rewrite of every section. Either way, your CV changes only where you accept a suggestion or write your own.',
      },
      {
        question: 'Can the AI make things up?',
        answer:
          'It can. Meritfolio drops a suggestion when it finds an employer, date or qualification that is not in your evidence, and flags new numbers, skills and bigger claims. The check can miss things, so compare every suggestion with your real experience.',
      },
      {
        question: 'What counts as an AI run?',
        answer:
          'Each tailoring or set of AI fit hints that succeeds is one run. A run that fails or times out is not counted. The Account tab shows your limit and the day that it resets, at midnight UTC.',
      },
    ],
  },
  {
    title: 'Your account',
    icon: 'account-outline',
    entries: [
      {
        question: 'What works offline?',
        answer:
          'You can read what this device has already loaded. Saving, exporting and AI help are off until the connection returns. Text that you typed and have not saved stays on the device until you sign out.',
      },
      {
        question: 'I have forgotten my password.',
        answer:
          'On the sign-in screen, choose “Forgot your password?”. You get an e-mail with a link for choosing a new one.',
      },
      {
        question: 'How do I change my plan, or get more help?',
        answer:
          'Ask whoever set up your account. Accounts and plans are managed by the people who run this service, and not in the app.',
      },
    ],
  },
];
