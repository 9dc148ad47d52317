import {useTranslation} from 'react-i18next';
import {FILE_LIMITS} from '@core/register';
import {useFormat} from '@/lib/useFormat';
import {Empty, Notice, Page, Row, RowGroup, Section} from '@/ui';
import {blankTemplate} from '../importing/files';
import {PastImports} from './PastImports';
import type {StepProps} from './step';
import {useCounted} from './useCounted';
import {useSaveWorkbook} from './useSaveWorkbook';

export function FileStep({frame, flow, stage: {file}}: StepProps<'file'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const counted = useCounted();
  const template = useSaveWorkbook('template', blankTemplate);
  const pick = {icon: 'folder-open-outline', busy: flow.pick.busy, onPress: () => flow.pick.run()} as const;
  if (file) {
    return (
      <Page {...frame} secondAction={{...pick, label: t('moving.file.another')}}>
        <Section title={t('moving.file.whichSheet')}>
          <RowGroup>
            {file.sheets.map(sheet => (
              <Row
                key={sheet.name}
                icon="table"
                title={sheet.name}
                subtitle={counted('rows', sheet.rows.length)}
                onPress={() => flow.chooseSheet(file, sheet)}
              />
            ))}
          </RowGroup>
        </Section>
      </Page>
    );
  }
  return (
    <Page {...frame}>
      {flow.trouble ? <Notice tone="danger" message={flow.trouble} /> : null}
      <Empty
        icon="file-table-outline"
        title={t('moving.file.title')}
        message={t('moving.file.hint', {rows: format.count(FILE_LIMITS.rows), megabytes: FILE_LIMITS.megabytes})}
        action={{...pick, variant: 'primary', label: t('moving.file.choose')}}
      />
      <RowGroup>
        <Row
          icon="file-download-outline"
          title={t('moving.file.template')}
          subtitle={t('moving.file.templateHint')}
          chevron={false}
          onPress={() => template.run()}
        />
      </RowGroup>
      <PastImports onFinish={pick.onPress} />
    </Page>
  );
}
