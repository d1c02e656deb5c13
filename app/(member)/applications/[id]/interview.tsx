export { InterviewNotesScreen as default } from '../../../../src/components/interview/InterviewNotesScreen';
