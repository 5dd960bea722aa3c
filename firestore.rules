rules_version = '2';

// Access is denied by default. Status, money, members and roles are written only by the server.
service cloud.firestore {
  match /databases/{database}/documents {
    // An ID token stays valid for up to an hour after its session is revoked.
    function hasValidSession() {
      let revocation = /databases/$(database)/documents/sessionRevocations/$(request.auth.uid);
      return !exists(revocation)
        || request.auth.token.auth_time >= get(revocation).data.minAuthTime;
    }

    function isManager(managerId) {
      return request.auth != null && request.auth.uid == managerId && hasValidSession();
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isPastTimestamp(value) {
      return value is timestamp && value <= request.time;
    }

    function isValidPreferences(preferences) {
      return preferences is map
        && preferences.keys().toSet()
          == ['requests', 'kyc', 'stalledTasks', 'disputes', 'penalties', 'payments'].toSet()
        && preferences.values().hasOnly([true, false]);
    }

    function isValidProfileUpdate(profile) {
      let fields = profile.diff(resource.data).affectedKeys();
      return fields.hasOnly([
          'displayName', 'language', 'stalledTaskMinutes', 'notificationPreferences', 'activityReadAt'
        ])
        && (!('displayName' in fields) || isText(profile.displayName, 60))
        && (!('language' in fields) || profile.language in ['en', 'fr', 'sw'])
        && (!('stalledTaskMinutes' in fields) || (profile.stalledTaskMinutes is int
          && profile.stalledTaskMinutes >= 5 && profile.stalledTaskMinutes <= 240))
        && (!('notificationPreferences' in fields)
          || isValidPreferences(profile.notificationPreferences))
        && (!('activityReadAt' in fields) || isPastTimestamp(profile.activityReadAt));
    }

    function isValidDevice(device, documentId) {
      return device.keys().hasOnly(['managerId', 'deviceId', 'platform', 'name', 'pushToken', 'lastSeen'])
        && device.managerId == request.auth.uid
        && isText(device.deviceId, 128)
        && documentId == device.managerId + '_' + device.deviceId
        && isText(device.platform, 16)
        && isOptionalText(device.get('name', null), 100)
        && isOptionalText(device.get('pushToken', null), 256)
        && isPastTimestamp(device.lastSeen);
    }

    match /config/platform {
      allow get: if request.auth != null && hasValidSession();
    }

    // Authorized by path, so that reading a document that does not exist yet is not an error.
    match /{collection}/{managerId} {
      allow get: if collection in ['managers', 'bonds', 'wallets', 'clusterCounters']
        && isManager(managerId);
    }

    match /{collection}/{documentId} {
      allow read: if collection in [
          'activityEvents', 'codes', 'devices', 'earnings', 'members',
          'periodTotals', 'reports', 'requests', 'tasks', 'walletTxns'
        ]
        && isManager(resource.data.managerId);
    }

    match /managers/{managerId} {
      allow update: if isManager(managerId) && isValidProfileUpdate(request.resource.data);
    }

    // The id is <uid>_<deviceId>, and a uid that Firebase Auth generates has no underscore.
    match /devices/{documentId} {
      allow create, update: if isManager(documentId.split('_')[0])
        && isValidDevice(request.resource.data, documentId);
      allow delete: if isManager(documentId.split('_')[0]);
    }
  }
}
