// Every screen and layout that needs a signed-in user.
import { AccountScreen } from '../account/AccountScreen';
import { ChangePasswordScreen } from '../account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../account/DeleteAccountScreen';
import { HelpScreen } from '../account/HelpScreen';
import { PrivacyScreen } from '../account/PrivacyScreen';
import { DetailScreen } from '../applications/detail/DetailScreen';
import { AddRoleScreen } from '../applications/editor/AddRoleScreen';
import { EditRoleScreen } from '../applications/editor/EditRoleScreen';
import { TrackerScreen } from '../applications/list/TrackerScreen';
import { OffersScreen } from '../applications/offers/OffersScreen';
import { CvsScreen } from '../cv/CvsScreen';
import { CvEditorScreen } from '../cv/editor/CvEditorScreen';
import { NewCvScreen } from '../cv/NewCvScreen';
import { HistoryScreen } from '../cv/history/HistoryScreen';
import { VersionScreen } from '../cv/history/VersionScreen';
import { EditEvidenceScreen } from '../evidence/EditEvidenceScreen';
import { EvidenceScreen } from '../evidence/EvidenceScreen';
import { NewEvidenceScreen } from '../evidence/NewEvidenceScreen';
import { ProfileFormScreen } from '../evidence/ProfileFormScreen';
import { FitScreen } from '../fit/FitScreen';
import { AnswerScreen } from '../formAnswers/AnswerScreen';
import { FormAnswersScreen } from '../formAnswers/FormAnswersScreen';
import { ImportApplicationsScreen } from '../importing/applications/ImportApplicationsScreen';
import { EvidenceImportScreen } from '../importing/evidence/EvidenceImportScreen';
import { InterviewNotesScreen } from '../interview/InterviewNotesScreen';
import { FirstCvScreen } from '../onboarding/FirstCvScreen';
import { LetterReviewScreen } from '../letter/LetterReviewScreen';
import { LetterScreen } from '../letter/LetterScreen';
import { ProgressScreen } from '../progress/ProgressScreen';
import { ReportScreen } from '../report/ReportScreen';
import { SentCopyScreen } from '../sent/SentCopyScreen';
import { ReviewScreen } from '../tailoring/ReviewScreen';
import { TailorSetupScreen } from '../tailoring/TailorSetupScreen';
import { UnsavedScreen } from '../unsaved/UnsavedScreen';
import { MainTabs } from './MainTabs';
import { MemberShell } from './MemberShell';
import { UnknownPage } from './UnknownPage';

export const LAZY_SCREENS = {
  AccountScreen,
  AddRoleScreen,
  AnswerScreen,
  ChangePasswordScreen,
  CvEditorScreen,
  CvsScreen,
  DeleteAccountScreen,
  DetailScreen,
  EditEvidenceScreen,
  EditRoleScreen,
  EvidenceImportScreen,
  EvidenceScreen,
  FirstCvScreen,
  FitScreen,
  FormAnswersScreen,
  HelpScreen,
  HistoryScreen,
  ImportApplicationsScreen,
  InterviewNotesScreen,
  LetterReviewScreen,
  LetterScreen,
  MainTabs,
  MemberShell,
  NewCvScreen,
  NewEvidenceScreen,
  OffersScreen,
  PrivacyScreen,
  ProfileFormScreen,
  ProgressScreen,
  ReportScreen,
  ReviewScreen,
  SentCopyScreen,
  TailorSetupScreen,
  TrackerScreen,
  VersionScreen,
  UnknownPage,
  UnsavedScreen,
};

export type LazyScreens = typeof LAZY_SCREENS;
