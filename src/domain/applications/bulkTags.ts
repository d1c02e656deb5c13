import * as v from 'valibot';
import { APPLICATION_LIMITS, type Application } from '../../types/application.types';
import { createErrorCheck } from '../../types/fields.types';
import { fold } from '../../utils/text';
import { formatApplicationCount, type BulkWrite } from './bulkActions';
import { buildFieldChanges } from './edits';
import { formatRole } from './formatRole';
import { deduplicateLabels, formatTags, labelFormEntries } from './labels';

const tagEditSchema = v.object({
  addedTags: labelFormEntries.tags,
  removedTags: v.array(v.string()),
});
type TagEdit = v.InferOutput<typeof tagEditSchema>;
export type BulkTagSchema = v.GenericSchema<v.InferInput<typeof tagEditSchema>, TagEdit>;

function applyTagEdit(
  { tags = [] }: Application,
  { addedTags = [], removedTags }: TagEdit,
): string[] {
  const removedKeys = removedTags.map(fold);
  const keptTags = tags.filter((tag) => !removedKeys.includes(fold(tag)));
  return deduplicateLabels([...keptTags, ...addedTags]);
}

function changesTags(application: Application, edit: TagEdit): boolean {
  return formatTags(applyTagEdit(application, edit)) !== formatTags(application.tags);
}

function getTagEditError(applications: readonly Application[], edit: TagEdit): string | undefined {
  if (!applications.some((application) => changesTags(application, edit))) {
    return edit.addedTags?.length ? 'These tags are there already.' : 'Enter a tag.';
  }
  const overLimit = applications.find(
    (application) => applyTagEdit(application, edit).length > APPLICATION_LIMITS.tags,
  );
  return (
    overLimit && `${formatRole(overLimit)} would have more than ${APPLICATION_LIMITS.tags} tags.`
  );
}

export function createBulkTagSchema(applications: readonly Application[]): BulkTagSchema {
  return v.pipe(
    tagEditSchema,
    v.forward(
      createErrorCheck((edit: TagEdit) => getTagEditError(applications, edit)),
      ['addedTags'],
    ),
  );
}

export function buildTagWrite(applications: readonly Application[], edit: TagEdit): BulkWrite {
  return {
    changeGroups: applications
      .filter((application) => changesTags(application, edit))
      .map((application) =>
        buildFieldChanges(application, { tags: applyTagEdit(application, edit) }),
      ),
    describeResult: (count) => `Changed the tags of ${formatApplicationCount(count)}.`,
  };
}
