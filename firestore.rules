rules_version = '2';

// The app stores no documents: user data stays on the device, and Premium is a custom claim that
// only the verifyPurchase function sets. No client may read or write any path.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
