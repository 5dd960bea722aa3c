rules_version = '2';

// Access is denied by default. Status, money, members and roles are written only by the server.
service cloud.firestore {
  match /databases/{database}/documents {
    function isManager(managerId) {
      return request.auth != null && request.auth.uid == managerId;
    }

    match /config/platform {
      allow get: if request.auth != null;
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
  }
}
