rules_version = '2';

// Whatever is not allowed here is refused. A person writes only their own profile; every other change is a
// command, which the server checks against the document's owner and the plan's limits.
service cloud.firestore {
  match /databases/{database}/documents {
    function verified() {
      return request.auth != null && request.auth.token.email_verified == true;
    }

    function isUser(userId) {
      return verified() && request.auth.uid == userId;
    }

    function isAmong(userIds) {
      return verified() && request.auth.uid in userIds;
    }

    function inItsGroup() {
      return isAmong(get(/databases/$(database)/documents/groups/$(resource.data.groupId)).data.memberIds);
    }

    function isText(value, max) {
      return value is string && value.trim().size() > 0 && value.size() <= max;
    }

    function areToggles(toggles) {
      let kinds = ['expenses', 'settlements', 'subscriptions', 'reminders', 'suggestions'];
      return toggles is map && toggles.keys().hasAll(kinds) && toggles.keys().hasOnly(kinds)
        && toggles.values().hasOnly([true, false]);
    }

    function changesOnlyProfile(user) {
      return user.diff(resource.data).affectedKeys().hasOnly(['displayName', 'locale', 'theme', 'timeZone', 'notifications'])
        && isText(user.displayName, 40)
        && user.locale in ['en', 'it', 'fr', 'es']
        && user.theme in ['system', 'light', 'dark']
        && isText(user.timeZone, 64)
        && areToggles(user.notifications);
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId) && resource.data.deletedAt == null && changesOnlyProfile(request.resource.data);
    }

    match /groups/{id} { allow read: if isAmong(resource.data.memberIds); }

    match /participants/{id} { allow read: if inItsGroup(); }
    match /expenses/{id} { allow read: if inItsGroup(); }
    match /settlements/{id} { allow read: if inItsGroup(); }
    match /subscriptions/{id} { allow read: if inItsGroup(); }
    match /suggestions/{id} { allow read: if inItsGroup(); }
    match /activity/{id} { allow read: if inItsGroup(); }

    match /loyaltyCards/{id} { allow read: if isUser(resource.data.ownerId) || isAmong(resource.data.viewerIds); }

    match /usageCounters/{id} { allow read: if isUser(resource.data.userId); }
    match /deviceTokens/{id} { allow read: if isUser(resource.data.userId); }
    match /notices/{id} { allow read: if isUser(resource.data.userId); }
    match /supportRequests/{id} { allow read: if isUser(resource.data.userId); }
  }
}
