rules_version = '2';

// Whatever no rule allows is denied. Only the functions, which bypass these rules, write
// entitlements and access purchaseBindings and quotaCounters.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // Mirrors userDocumentSchema in packages/api. Each field is required and enumerated, which
    // also fixes its type and size.
    function isValidUser(user) {
      let languages = ['ko', 'en', 'zh-Hans', 'ja', 'vi'];
      return user.keys().hasOnly(['uiLang', 'nativeLang', 'voice', 'theme'])
        && user.uiLang in languages
        && user.nativeLang in languages
        && user.voice in ['female', 'male']
        && user.theme in ['system', 'light', 'dark', 'green', 'navy', 'lime'];
    }

    match /users/{uid} {
      allow get, delete: if isOwner(uid);
      allow create, update: if isOwner(uid) && isValidUser(request.resource.data);
    }

    match /entitlements/{uid} {
      allow get: if isOwner(uid);
    }
  }
}
