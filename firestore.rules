rules_version = '2';

// Whatever is not matched here is closed to clients. Functions use the Admin SDK, which these
// rules do not restrict.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{userId} {
      function isOwner() {
        return request.auth != null && request.auth.uid == userId;
      }

      function isValidPreferences(preferences) {
        return preferences is map
          && preferences.keys().hasOnly(['hasAiConsent'])
          && (preferences.hasAiConsent is bool || preferences.hasAiConsent == null);
      }

      allow get: if isOwner();
      allow update: if isOwner()
        && resource.data.deletedAt == null
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['preferences'])
        && isValidPreferences(request.resource.data.preferences);

      match /{collectionId}/{documentId} {
        allow read: if isOwner()
          && collectionId in [
            'assets', 'creditEntries', 'decisions', 'jobs', 'moments', 'posts', 'rules'
          ];
      }
    }
  }
}
