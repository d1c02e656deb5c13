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
          'Choose “Import a CV”, or “I have no CV yet” to make one in four steps. Then add an application by pasting its posting. From there, Assess fit shows what your evidence covers, and Tailor CV makes a CV for that role.',
      },
      {
        question: 'Can I bring in what I already have?',
        answer:
          'Yes. The Evidence tab imports a Word or PDF CV, pasted text, a JSON Resume file or LinkedIn’s data export. The Applications tab imports a CSV or Excel spreadsheet. A file can be misread, so check the whole preview, especially your name and each job. Importing again shows what has changed.',
      },
      {
        question: 'Where do certificates, languages and projects go?',
        answer:
          'Certificates and licences are courses, and languages are skills. Projects and volunteering are experience. An award is an achievement.',
      },
    ],
  },
  {
    title: 'Applications',
    icon: 'briefcase-outline',
    entries: [
      {
        question: 'Can I add a job from a link?',
        answer:
          'In the phone app, yes. Paste the link, or share it to Meritfolio from another app, then choose “Read the page”. On the website, or if the page can’t be read, copy the posting’s text and paste that.',
      },
      {
        question: 'What do covered and partial mean?',
        answer:
          'A requirement is covered when your evidence shares two or more of its keywords, or when it names one of your skills or tools. One shared keyword makes it partial. This compares words, and does not predict who is hired.',
      },
      {
        question: 'What if a fit label is wrong?',
        answer:
          'Open the requirement and give your own answer: confirm or choose your evidence, or say that it is a real gap or doesn’t apply. Tailoring, letters and interview notes then follow your answer.',
      },
      {
        question: 'Can I get reminders?',
        answer:
          'The phone app can remind you of interviews, deadlines, follow-ups and offer replies. Turn on Reminders on its Account tab, and open the app after changing a date on another device. “Add to calendar” also works on the website.',
      },
      {
        question: 'How do I show someone that I am looking for work?',
        answer:
          'Choose “Search report” in the menu of the Applications tab. It lists the applications that you sent in a period, without your notes, pay or letters.',
      },
      {
        question: 'What happens when I delete an application?',
        answer:
          'Its posting, timeline, notes, answers, letter and sent copies go with it. Its CV stays on the CVs tab. For a few seconds, Undo brings back all that you wrote.',
      },
    ],
  },
  {
    title: 'CVs and letters',
    icon: 'file-document-edit-outline',
    entries: [
      {
        question: 'Does editing my evidence change my CVs?',
        answer:
          'Not by itself. Each CV or letter points out the lines that rest on what you changed, and you decide what they should say.',
      },
      {
        question: 'How do I make my CV shorter?',
        answer:
          'Untick a line to leave it off without losing it. Or choose a number of pages under Length, in the preview, and the spacing, margins and text size adjust to fit.',
      },
      {
        question: 'How do I start a cover letter?',
        answer:
          'Open the application, then Cover letter, and choose “Write a first draft”. It is made from your evidence, without AI, and you add why you want the job. For an employer’s questions or a supporting statement, open Form answers.',
      },
      {
        question: 'Which version did I send to an employer?',
        answer:
          'Exporting an application’s CV, letter or statement keeps a copy on that application. Later edits never change it. If you sent a base CV, link it to the application and choose “Record it as sent”.',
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
          'No. Tracking, fit, tailoring by hand, letter drafts, imports and exports all work without it. AI is off until you allow it, and you can turn it off again on the Account tab.',
      },
      {
        question: 'How do guided and light tailoring differ?',
        answer:
          'Light tailoring changes only your summary and the order of bullets. Guided improvement can suggest a rewrite of every section. Either way, your CV changes only where you accept a suggestion or write your own.',
      },
      {
        question: 'Does the AI see my cover letter?',
        answer:
          'Only when you choose “Improve with AI” on that letter. It is then sent with your evidence and the role, but without its recipient, greeting and sign-off. Form answers are never sent.',
      },
      {
        question: 'Can the AI make things up?',
        answer:
          'It can. Meritfolio compares each line with your evidence. It leaves out most lines that add an employer, date or qualification, warns of new numbers, skills and bigger claims, and underlines other new words. Some untrue lines still get through, so compare every line with your real experience.',
      },
      {
        question: 'What counts as an AI run?',
        answer:
          'Each tailoring, letter improvement or set of AI fit hints that succeeds is one run. A run that fails or times out is not counted. The Account tab shows your limit and the day that it resets, at midnight UTC.',
      },
    ],
  },
  {
    title: 'Saving and your account',
    icon: 'account-outline',
    entries: [
      {
        question: 'What works offline?',
        answer:
          'You can read what this device has already loaded. Saving, exporting and AI help are off until the connection returns. Text that you typed and have not saved stays on the device until you sign out.',
      },
      {
        question: 'Why is a change waiting to be saved?',
        answer:
          'The connection dropped or slowed down while you saved. The change is kept on this device, even if you close the app, and goes through once the app is back online. Choose “Show” in the banner to see it, along with any change that needs your decision.',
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
