rules_version = '2';

// Whatever is not allowed here is for the server alone. docs/data.md has the same as a table.
service cloud.firestore {
  match /databases/{database}/documents {
    // Roles and batches come from this document, because a token's claims last an hour too long.
    function me() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function signedIn() {
      return request.auth != null && request.auth.token.auth_time >= me().validAfter;
    }

    function iAm(uid) {
      return signedIn() && request.auth.uid == uid;
    }

    function belongsTo(batchId) {
      return signedIn() && batchId in me().batchIds;
    }

    function teaches(batchId) {
      return belongsTo(batchId) && me().role == 'teacher';
    }

    function hasExactly(map, keys) {
      return map.keys().hasAll(keys) && map.keys().hasOnly(keys);
    }

    function isText(value, most) {
      return value is string && value.size() <= most;
    }

    function isList(value, most) {
      return value is list && value.size() <= most;
    }

    match /users/{uid} {
      // A new account may see that it has no document yet, and so finish registering.
      allow get: if request.auth != null && request.auth.uid == uid
        && (resource == null || request.auth.token.auth_time >= resource.data.validAfter);

      allow update: if iAm(uid)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['fcmToken'])
        && (request.resource.data.fcmToken == null || isText(request.resource.data.fcmToken, 4096));

      match /{record}/{id} {
        allow read: if record in ['badges', 'bests', 'mastery'] && iAm(uid);
      }
    }

    match /batches/{batchId} {
      allow get: if belongsTo(batchId);
      allow list: if iAm(resource.data.teacherId);

      match /{record}/{id} {
        allow read: if record in ['board', 'pointEvents'] && belongsTo(batchId);
        allow read: if record in ['private', 'enrollments', 'mastery', 'months', 'calendar']
          && teaches(batchId);
        allow get: if record in ['enrollments', 'mastery'] && iAm(id) && belongsTo(batchId);
      }
    }

    match /series/{seriesId} {
      allow read: if iAm(resource.data.teacherId);
    }

    match /assignments/{taskId} {
      function setForMe(task) {
        return signedIn() && task.audience.hasAny(me().batchIds.concat([request.auth.uid]));
      }

      function isTeacher() {
        return signedIn() && me().role == 'teacher';
      }

      // A draft may be unfinished, so only its shape and size are held. Publishing checks the rest.
      function isPlan(plan) {
        return plan.keys().hasOnly(['sections', 'presentation', 'timeLimitSec', 'passPercent'])
          && isList(plan.sections, 10)
          && plan.presentation.style in ['written', 'flash', 'dictation']
          && (plan.timeLimitSec == null || plan.timeLimitSec is number);
      }

      function isForm(form) {
        return hasExactly(form, ['title', 'kind', 'batchIds', 'studentIds', 'difficulty', 'plan',
            'batchPlans', 'opensAt', 'dueAt', 'repeat', 'repeatUntil', 'reteach'])
          && isText(form.title, 1000)
          && form.kind in ['practice', 'test']
          && isList(form.batchIds, 30) && me().batchIds.hasAll(form.batchIds)
          && (form.studentIds == null || isList(form.studentIds, 500))
          && form.difficulty in ['easy', 'medium', 'hard']
          && isPlan(form.plan)
          && me().batchIds.hasAll(form.batchPlans.keys())
          && form.opensAt is int
          && form.dueAt is int
          && form.repeat in ['none', 'daily', 'weekly']
          && (form.repeatUntil == null || isText(form.repeatUntil, 10))
          && (form.reteach == null || isText(form.reteach, 10));
      }

      // Published tasks have an underscore in their ids, so no draft can take the place of one.
      function isMyDraft(draft) {
        return taskId.matches('[A-Za-z0-9][A-Za-z0-9-]{0,63}')
          && hasExactly(draft, ['id', 'teacherId', 'status', 'audience', 'form', 'updatedAt'])
          && draft.id == taskId
          && draft.teacherId == request.auth.uid
          && draft.status == 'draft'
          && draft.audience == []
          && draft.updatedAt is int
          && isForm(draft.form);
      }

      function holdsMyDraft() {
        return resource.data.teacherId == request.auth.uid && resource.data.status == 'draft';
      }

      allow read: if iAm(resource.data.teacherId) || setForMe(resource.data);
      // A transaction reads a draft before the first save, and a deletion may be sent twice.
      allow get, delete: if isTeacher() && resource == null;
      allow create: if isTeacher() && isMyDraft(request.resource.data)
        && !exists(/databases/$(database)/documents/series/$(taskId));
      allow update: if isTeacher() && holdsMyDraft() && isMyDraft(request.resource.data);
      allow delete: if isTeacher() && holdsMyDraft();

      match /questions/set {
        function mayOpen(task) {
          return iAm(task.teacherId) || (setForMe(task)
            && (task.kind == 'practice' || request.time.toMillis() >= task.opensAt));
        }

        allow get: if mayOpen(get(/databases/$(database)/documents/assignments/$(taskId)).data);
      }

      match /results/{uid} {
        allow get: if iAm(uid);
      }
    }

    match /{task=**}/results/{uid} {
      allow read: if iAm(resource.data.studentId) || iAm(resource.data.teacherId);
    }

    match /attempts/{attemptId} {
      allow read: if iAm(resource.data.studentId)
        || (signedIn() && request.auth.uid in resource.data.teacherIds);
    }
  }
}
