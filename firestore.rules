rules_version = '2';

// Whatever is not allowed below is denied. The shapes repeat the schemas in src/types, and
// test/rules shows that the two agree.
service cloud.firestore {
  match /databases/{database}/documents {
    match /plans/{planId} {
      allow get: if request.auth != null && get(accountOf(request.auth.uid)).data.planId == planId;
    }

    match /accounts/{userId} {
      // Also when it is missing, which is how a sign-in learns that it has no account.
      allow get: if isUser(userId);
      allow update: if isUser(userId) && isNextRevision(incoming()) && isConsentChange(incoming());

      match /usage/{periodStart} {
        allow read: if isMember(userId);
      }

      // Every batch creates one, and a second attempt is an update, so no batch is applied twice.
      match /receipts/{id} {
        allow get: if isMember(userId);
        allow create: if isMember(userId) && isId(id) && isReceipt(userId, incoming());
      }

      match /profile/{id} {
        allow read: if isMember(userId);
        allow create, update: if id == 'main' && revises(userId, id) && (isTombstone() || isProfile(incoming()));
      }

      match /evidence/{id} {
        allow read: if isMember(userId);
        allow create, update: if revises(userId, id) && (isTombstone() || isEvidence(incoming()));
      }

      match /fitAnswers/{id} {
        allow read: if isMember(userId);
        allow create, update: if revises(userId, id) && (isTombstone() || isFitAnswers(incoming()));
      }

      match /formAnswers/{id} {
        allow read: if isMember(userId);
        allow create, update: if revises(userId, id) && (isTombstone() || isFormAnswers(incoming()));
      }

      match /cvs/{cvId} {
        allow read: if isMember(userId);
        allow create, update: if revises(userId, cvId) && (isTombstone() || isCv(incoming()));

        match /versions/{id} {
          allow read: if isMember(userId);
          allow create, update: if revises(userId, id)
            && (isTombstone() || (isAbsent() && isCvVersion(incoming())));
        }

        match /versionSummaries/{id} {
          allow read: if isMember(userId);
          allow create, update: if revises(userId, id)
            && (isTombstone() || (isAbsent() && isVersionSummary(incoming())));
        }
      }

      // Written in one batch with its CV, whose revision it repeats.
      match /cvSummaries/{id} {
        allow read: if isMember(userId);
        allow create, update: if isMember(userId) && isId(id) && isCurrentFormat(incoming())
          && incoming().revision is int && (isTombstone() || isCvSummary(incoming()));
      }

      match /applications/{applicationId} {
        allow read: if isMember(userId);
        allow create, update: if revises(userId, applicationId) && (isTombstone() || isApplication(incoming()));

        match /posting/{id} {
          allow read: if isMember(userId);
          allow create, update: if id == 'main' && revises(userId, id) && (isTombstone() || isPosting(incoming()));
        }

        match /notes/{id} {
          allow read: if isMember(userId);
          allow create, update: if revises(userId, id) && (isTombstone() || isNote(incoming()));
        }

        match /letter/{id} {
          allow read: if isMember(userId);
          allow create, update: if id == 'main' && revises(userId, id) && (isTombstone() || isLetter(incoming()));
        }

        match /events/{id} {
          allow read: if isMember(userId);
          allow create, update: if revises(userId, id) && (isTombstone() || isStatusEvent(incoming()));
        }

        match /assessments/{id} {
          allow read: if isMember(userId);
          allow create, update: if revises(userId, id)
            && (isTombstone() || (isAbsent() && isAssessment(incoming())));
        }

        match /sent/{id} {
          allow read: if isMember(userId);
          allow create, update: if revises(userId, id)
            && (isTombstone() || (isAbsent() && isSentCopy(incoming())));
        }

        match /aiHints/{id} {
          allow read: if isMember(userId);
          allow create, update: if revises(userId, id) && isTombstone();
        }
      }

      match /tailorRuns/{runId} {
        allow read: if isMember(userId);
        allow update: if revises(userId, runId) && marksReviewed(incoming());
        allow create, update: if revises(userId, runId) && isTombstone()
          && (isAbsent() || resource.data.state != 'pending');

        match /suggestions/{id} {
          allow read: if isMember(userId);
          allow update: if revises(userId, id) && isDecision(incoming());
          allow create, update: if revises(userId, id) && isTombstone();
        }
      }
    }

    // Who

    function accountOf(userId) {
      return /databases/$(database)/documents/accounts/$(userId);
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // Only the server makes account records. A batch may look up 20 distinct documents, so this is
    // the only one that the write of a record looks up.
    function isMember(userId) {
      return isUser(userId) && exists(accountOf(userId));
    }

    // Kinds of write

    function incoming() {
      return request.resource.data;
    }

    // Devices read by `syncedAt`, so only the server's own time will do.
    function isCurrentFormat(data) {
      return data.schemaVersion == 2 && data.syncedAt == request.time;
    }

    // A stale or late write cannot replace a newer one.
    function isNextRevision(data) {
      return isCurrentFormat(data)
        && data.revision == (resource == null ? 1 : resource.data.get('revision', 0) + 1);
    }

    function revises(userId, id) {
      return isMember(userId) && isId(id) && isNextRevision(incoming());
    }

    // No rule allows `delete`: other devices learn of a deletion only from its tombstone.
    function isTombstone() {
      return incoming().get('deleted', false) == true && hasOnlyFields(incoming(), ['deleted']);
    }

    // A batch that writes under a record names it, so that nothing is saved under a deleted one.
    function isReceipt(userId, data) {
      return data.keys().hasOnly(['syncedAt', 'parent'])
        && data.syncedAt == request.time
        && (!('parent' in data) || isStored(userId, data.parent));
    }

    function isStored(userId, address) {
      let record = get(/databases/$(database)/documents/accounts/$(userId)/$(address.path)/$(address.id));
      return address.size() == 2 && !('deleted' in record.data);
    }

    function isAbsent() {
      return resource == null || 'deleted' in resource.data;
    }

    function withSyncFields(fields) {
      return fields.concat(['schemaVersion', 'revision', 'syncedAt']);
    }

    function changesOnly(fields) {
      return incoming().diff(resource.data).affectedKeys().hasOnly(withSyncFields(fields));
    }

    function isConsentChange(data) {
      return changesOnly(['aiConsent', 'aiConsentAt'])
        && data.aiConsent is bool
        && (!('aiConsentAt' in data) || isInstant(data.aiConsentAt));
    }

    function marksReviewed(data) {
      return changesOnly(['state']) && resource.data.state == 'ready' && data.state == 'reviewed';
    }

    function isDecision(data) {
      return changesOnly(['decision', 'excludedEditIds', 'customText'])
        && data.get('excludedEditIds', []) is list
        && data.get('excludedEditIds', []).join(',').matches('[a-z0-9,-]*')
        && data.decision in ['undecided', 'accepted', 'kept', 'custom']
        && isText(data.get('customText', ''), 20000);
    }

    // Values

    function isText(value, max) {
      return value is string && value.size() <= max;
    }

    function isFilled(value, max) {
      return isText(value, max) && value.trim() != '';
    }

    function idPattern() {
      return '[\\w-]{1,64}';
    }

    function isId(value) {
      return value.matches(idPattern());
    }

    function isMonth(value) {
      return value.matches('\\d{4}(-(0[1-9]|1[0-2]))?');
    }

    function dayPattern() {
      return '\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])';
    }

    function isDay(value) {
      return value.matches(dayPattern());
    }

    function isInstant(value) {
      return value.matches('\\d{4}-\\d\\d-\\d\\dT\\d\\d:\\d\\d:\\d\\d\\.\\d{3}Z');
    }

    function isStatus(value) {
      return value in ['saved', 'applied', 'interviewing', 'offer', 'closed'];
    }

    function isOutcome(value) {
      return value in ['accepted', 'declined', 'rejected', 'withdrawn', 'noReply'];
    }

    // Rules have no loops and stop at 1,000 expressions, so a list of maps is bounded only by its
    // length. Its owner alone can read it, and the app checks each item when it does.
    function isList(value, max) {
      return value is list && value.size() <= max;
    }

    // One pattern checks every item. Splitting gives the list back only if all are one-line strings.
    function allMatch(items, pattern) {
      let lines = items.join('\n');
      return items == []
        || (lines.matches(pattern + '(\n' + pattern + ')*') && lines.split('\n') == items);
    }

    // At most 2,000 characters each, in two steps because a pattern cannot count past 1,000.
    function areWebLinks(links) {
      return allMatch(links, 'https?://\\S+') && allMatch(links, '(.{1000})?.{1,1000}');
    }

    function hasOnlyFields(data, fields) {
      return data.keys().hasOnly(withSyncFields(fields));
    }

    function hasTimestampedFields(data, fields) {
      return hasOnlyFields(data, fields.concat(['createdAt', 'updatedAt']))
        && isInstant(data.createdAt)
        && isInstant(data.updatedAt);
    }

    // Profile and evidence

    function hasLetterhead(data) {
      return isText(data.name, 200)
        && isText(data.get('headline', ''), 300)
        && (!('email' in data) || (isText(data.email, 254) && data.email.matches('.+@.+')))
        && isText(data.get('phone', ''), 50)
        && isText(data.get('location', ''), 200)
        && isText(data.get('extraLine', ''), 300)
        && isList(data.links, 10)
        && areWebLinks(data.links);
    }

    function isProfile(data) {
      return hasTimestampedFields(data, [
          'name', 'headline', 'email', 'phone', 'location', 'links', 'extraLine', 'summary'
        ])
        && hasLetterhead(data)
        && isFilled(data.name, 200)
        && isText(data.get('summary', ''), 5000);
    }

    // An end that is a lone year counts as its December.
    function hasPeriod(data) {
      return (!('startDate' in data) || isMonth(data.startDate))
        && (!('endDate' in data)
          || (isMonth(data.endDate) && data.endDate + '-12' >= data.get('startDate', '')));
    }

    function isEvidence(data) {
      return (data.kind == 'experience' && isExperience(data))
        || (data.kind == 'achievement' && isAchievement(data))
        || (data.kind == 'education' && isEducation(data))
        || (data.kind == 'course' && isCourse(data))
        || (data.kind == 'skill' && isSkill(data))
        || (data.kind == 'tool' && isTool(data));
    }

    function isExperience(data) {
      return hasTimestampedFields(data, [
          'kind', 'category', 'employer', 'title', 'location', 'startDate', 'endDate', 'current',
          'summary'
        ])
        && data.get('category', 'work') in ['work', 'volunteering', 'project']
        && (data.get('category', 'work') == 'project'
          ? isText(data.employer, 200)
          : isFilled(data.employer, 200) && 'startDate' in data)
        && isFilled(data.title, 200)
        && isText(data.get('location', ''), 200)
        && hasPeriod(data)
        && data.current is bool
        && !(data.current && 'endDate' in data)
        && isText(data.summary, 2000);
    }

    function isAchievement(data) {
      return hasTimestampedFields(data, ['kind', 'experienceId', 'text', 'metric'])
        && (!('experienceId' in data) || isId(data.experienceId))
        && isFilled(data.text, 500)
        && isText(data.get('metric', ''), 200);
    }

    function isEducation(data) {
      return hasTimestampedFields(data, [
          'kind', 'institution', 'qualification', 'field', 'startDate', 'endDate', 'grade'
        ])
        && isFilled(data.institution, 200)
        && isFilled(data.qualification, 200)
        && isText(data.get('field', ''), 200)
        && hasPeriod(data)
        && isText(data.get('grade', ''), 200);
    }

    function isCourse(data) {
      return hasTimestampedFields(data, ['kind', 'name', 'provider', 'completedDate'])
        && isFilled(data.name, 200)
        && isText(data.get('provider', ''), 200)
        && (!('completedDate' in data) || isMonth(data.completedDate));
    }

    function isSkill(data) {
      return hasTimestampedFields(data, ['kind', 'name', 'level', 'group', 'isLanguage', 'proficiency'])
        && isFilled(data.name, 60)
        && isText(data.get('group', ''), 60)
        && data.get('isLanguage', false) is bool
        && isText(data.get('proficiency', ''), 60)
        && (!('level' in data) || data.level in ['basic', 'working', 'advanced']);
    }

    function isTool(data) {
      let years = data.get('yearsUsed', 0);
      return hasTimestampedFields(data, ['kind', 'name', 'yearsUsed', 'group'])
        && isFilled(data.name, 60)
        && isText(data.get('group', ''), 60)
        && years is number && years >= 0 && years <= 80;
    }

    // Applications

    // The largest application comes closest to the limit of 1,000 expressions, so fields of one type
    // are checked as one list, in which an absent field takes a valid default.
    function isApplication(data) {
      return hasTimestampedFields(data, [
          'title', 'employer', 'location', 'url', 'requirements', 'desirableRequirements',
          'deadline', 'salaryNote', 'source', 'tags', 'priority',
          'status', 'statusDate', 'previousStatus', 'outcome',
          'appliedDate', 'interviewingDate', 'offerDate', 'followUpDate', 'followedUpDate',
          'interviews', 'contacts', 'offer', 'cvId', 'sentCvId', 'sentLetterId', 'sentStatementId',
          'assumedSentIds'
        ])
        && hasRole(data)
        && hasLabels(data)
        && hasProgress(data)
        && hasDocumentIds(data)
        && isList(data.get('interviews', []), 12)
        && isList(data.get('contacts', []), 12)
        && (!('offer' in data) || isOffer(data.offer));
    }

    function hasRole(data) {
      let desirable = data.get('desirableRequirements', []);
      return isFilled(data.title, 200)
        && isFilled(data.employer, 200)
        && isText(data.get('location', ''), 200)
        && (!('url' in data) || (isText(data.url, 2000) && data.url.matches('https?://\\S+')))
        && isList(data.requirements, 50)
        && isList(desirable, 50)
        && allMatch(data.requirements.concat(desirable), '.{1,300}')
        && isText(data.get('salaryNote', ''), 300);
    }

    function hasLabels(data) {
      let tags = data.get('tags', []);
      return isText(data.get('source', ''), 60)
        && isList(tags, 10)
        && allMatch(tags, '[^,\\n]{1,30}')
        && data.get('priority', 'low') in ['high', 'medium', 'low'];
    }

    function hasProgress(data) {
      let day = data.statusDate;
      return isStatus(data.status)
        && isStatus(data.get('previousStatus', 'saved'))
        && isOutcome(data.get('outcome', 'noReply'))
        && allMatch([
          day, data.get('deadline', day), data.get('appliedDate', day),
          data.get('interviewingDate', day), data.get('offerDate', day),
          data.get('followUpDate', day), data.get('followedUpDate', day)
        ], dayPattern());
    }

    function hasDocumentIds(data) {
      let assumedIds = data.get('assumedSentIds', []);
      return isList(assumedIds, 3)
        && allMatch(assumedIds.concat([
          data.get('cvId', 'id'), data.get('sentCvId', 'id'), data.get('sentLetterId', 'id'),
          data.get('sentStatementId', 'id')
        ]), idPattern());
    }

    function isOffer(offer) {
      let amount = offer.get('amount', 0);
      return offer.keys().hasOnly(['amount', 'currency', 'period', 'terms', 'replyByDate'])
        && amount is number && amount >= 0 && amount <= 1000000000000
        && offer.get('currency', 'EUR').matches('[A-Z]{3}')
        && offer.get('period', 'year') in ['year', 'month', 'week', 'day', 'hour']
        && isText(offer.get('terms', ''), 2000)
        && (!('replyByDate' in offer) || isDay(offer.replyByDate));
    }

    function isPosting(data) {
      return hasTimestampedFields(data, ['postingText']) && isText(data.postingText, 20000);
    }

    function isNote(data) {
      return hasTimestampedFields(data, ['text']) && isFilled(data.text, 5000);
    }

    function isStatusEvent(data) {
      return hasOnlyFields(data, ['from', 'to', 'date', 'at', 'note', 'outcome'])
        && (!('from' in data) || isStatus(data.from))
        && isStatus(data.to)
        && isDay(data.date)
        && isInstant(data.at)
        && isText(data.get('note', ''), 1000)
        && (!('outcome' in data) || isOutcome(data.outcome));
    }

    function isFitAnswers(data) {
      return hasTimestampedFields(data, ['answers']) && isList(data.answers, 100);
    }

    function isFormAnswers(data) {
      return hasTimestampedFields(data, ['answers']) && isList(data.answers, 40);
    }

    function isAssessment(data) {
      return hasOnlyFields(data, ['createdAt', 'rows'])
        && isInstant(data.createdAt)
        && isList(data.rows, 50);
    }

    // Documents

    function isDocumentSettings(data) {
      return data.keys().hasOnly([
          'design', 'designVersion', 'paper', 'language', 'textSize', 'spacing', 'margins',
          'accentColor', 'maxPages', 'hasRunningHeader', 'groupsRolesByEmployer', 'inlinesShortSections'
        ])
        && data.design in ['classic', 'modern', 'compact']
        && data.designVersion in [1, 2]
        && data.paper in ['a4', 'letter']
        && data.language in ['en-GB', 'en-US', 'de', 'fr', 'es', 'it', 'nl', 'pt']
        && data.get('textSize', 10) in [9.5, 10, 10.5, 11, 11.5, 12]
        && [data.spacing, data.margins].hasOnly([-3, -2, -1, 0, 1, 2, 3])
        && data.get('accentColor', '#000000').matches('#[0-9A-F]{6}')
        && data.get('maxPages', 1) in [1, 2, 3]
        && data.hasRunningHeader is bool
        && data.groupsRolesByEmployer is bool
        && data.inlinesShortSections is bool;
    }

    function hasCvContent(data) {
      return isDocumentSettings(data.settings)
        && isText(data.get('headline', ''), 300)
        && isList(data.sections, 80);
    }

    function isCvVersion(data) {
      return hasOnlyFields(data, ['settings', 'headline', 'sections']) && hasCvContent(data);
    }

    function isVersionSummary(data) {
      return hasOnlyFields(data, ['createdAt', 'sequence', 'reason', 'fingerprint', 'kilobytes'])
        && isInstant(data.createdAt)
        && data.sequence is int && data.sequence >= 1
        && data.reason in ['edit', 'suggestions', 'corrections', 'restore', 'export']
        && isId(data.fingerprint)
        && data.kilobytes is int && data.kilobytes >= 1;
    }

    function isCv(data) {
      return hasTimestampedFields(data, [
          'name', 'kind', 'applicationId', 'settings', 'headline', 'sections',
          'dismissedWarnings', 'lastExportedAt'
        ])
        && isFilled(data.name, 200)
        && data.kind in ['base', 'tailored']
        && (!('applicationId' in data) || isId(data.applicationId))
        && hasCvContent(data)
        && isText(data.get('dismissedWarnings', ''), 3500)
        && (!('lastExportedAt' in data) || isInstant(data.lastExportedAt));
    }

    function isCvSummary(data) {
      return hasTimestampedFields(data, [
          'name', 'kind', 'applicationId', 'lastExportedAt', 'design', 'paper', 'usageIndex'
        ])
        && data.usageIndex is string
        && isFilled(data.name, 200)
        && data.kind in ['base', 'tailored']
        && (!('applicationId' in data) || isId(data.applicationId))
        && (!('lastExportedAt' in data) || isInstant(data.lastExportedAt))
        && data.design in ['classic', 'modern', 'compact']
        && data.paper in ['a4', 'letter'];
    }

    function hasLetterText(data) {
      return isText(data.recipient, 500) && isText(data.subject, 500) && isList(data.lines, 500);
    }

    function isLetter(data) {
      return hasTimestampedFields(data, [
          'recipient', 'subject', 'lines', 'settings', 'dismissedWarnings', 'earlierNames'
        ])
        && hasLetterText(data)
        && isText(data.get('dismissedWarnings', ''), 3500)
        && isList(data.get('earlierNames', []), 30)
        && allMatch(data.get('earlierNames', []), '.{1,200}')
        && (!('settings' in data) || isDocumentSettings(data.settings));
    }

    function isSentCopy(data) {
      return hasOnlyFields(data, ['exportedAt', 'recordedAt', 'snapshot'])
        && (!('recordedAt' in data) || isInstant(data.recordedAt))
        && isInstant(data.exportedAt)
        && isSnapshot(data.snapshot);
    }

    function isSnapshot(data) {
      let ownFields = data.keys().removeAll(['kind', 'name', 'settings', 'letterhead']);
      return isText(data.name, 500)
        && isDocumentSettings(data.settings)
        && data.letterhead.keys().hasOnly([
          'name', 'headline', 'email', 'phone', 'location', 'links', 'extraLine'
        ])
        && hasLetterhead(data.letterhead)
        && (data.kind == 'cv'
          ? ownFields == ['sections'] && isList(data.sections, 80)
          : data.kind in ['letter', 'statement']
            && ownFields.hasOnly(['date', 'recipient', 'subject', 'lines'])
            && isDay(data.date)
            && hasLetterText(data));
    }
  }
}
