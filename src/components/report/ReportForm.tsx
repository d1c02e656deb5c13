import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LANGUAGE_OPTIONS } from '../../domain/documents/settingLabels';
import { getPeriodPresets } from '../../domain/report/reportPeriod';
import { buildSearchReport, findFirstReportDay } from '../../domain/report/searchReport';
import { useToday } from '../../hooks/applications/useToday';
import { useReportExport, type ReportFormat } from '../../hooks/report/useReportExport';
import { useReportLanguage } from '../../hooks/report/useReportLanguage';
import { useReportPeriod } from '../../hooks/report/useReportPeriod';
import type { ReportRecords } from '../../hooks/report/useReportRecords';
import { useOffline } from '../../hooks/useOffline';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { Button } from '../controls/Button';
import { Notice } from '../display/Notice';
import { ChoiceChips } from '../forms/ChoiceChips';
import { DateField } from '../forms/DateField';
import { Select } from '../forms/Select';
import { Screen } from '../layout/Screen';
import { ReportPreview } from './ReportPreview';

export function ReportForm({ applications, profile }: ReportRecords): ReactElement {
  const today = useToday();
  const offline = useOffline();
  const [language, setLanguage] = useReportLanguage();
  const { control, period, setPeriod } = useReportPeriod(today);
  const { startExport, pendingFormats } = useReportExport(profile?.name ?? '');
  const report = useMemo(
    () => period && buildSearchReport(applications, period, language),
    [applications, period, language],
  );
  const presets = useMemo(
    () => getPeriodPresets(today, findFirstReportDay(applications) ?? today),
    [applications, today],
  );
  const activePreset = presets.find(
    (preset) => preset.period.from === period?.from && preset.period.to === period.to,
  );

  const selectPreset = (label: string): void => {
    const preset = presets.find((each) => each.label === label);
    if (preset) setPeriod(preset.period);
  };

  const renderExportButton = (
    format: ReportFormat,
    mode: 'outlined' | 'contained',
  ): ReactElement => (
    <Button
      mode={mode}
      loading={pendingFormats.includes(format)}
      disabled={offline || !report?.rows.length}
      onPress={() => report && startExport(report, format)}
    >
      {`Export ${format.toUpperCase()}`}
    </Button>
  );

  return (
    <Screen
      title="Search report"
      subtitle="Proof of your applications"
      back="/applications"
      footer={
        <View style={arrange.actions}>
          {renderExportButton('csv', 'outlined')}
          {renderExportButton('pdf', 'contained')}
        </View>
      }
    >
      <View style={arrange.stack}>
        <ChoiceChips
          label="Period"
          options={presets.map(({ label }) => ({ value: label, label }))}
          value={activePreset?.label}
          onChange={selectPreset}
        />
        <View style={styles.days}>
          <DateField control={control} name="from" label="From" style={styles.day} />
          <DateField control={control} name="to" label="To" style={styles.day} />
        </View>
        <Select
          label="Language"
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
      </View>
      <Notice icon="shield-check-outline">
        The report never holds your notes, pay or letters.
      </Notice>
      {!profile && (
        <Notice tone="warning">Add your name under Evidence, and it will head the PDF.</Notice>
      )}
      {report && <ReportPreview rows={report.rows} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  day: { flexGrow: 1, flexBasis: 168 },
});
