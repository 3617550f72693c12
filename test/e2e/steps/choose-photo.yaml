appId: app.quoterom
---
# Picks the newest photo. Its label comes from the system's picker, in English.
- tapOn: { id: scan-tab }
- tapOn: { id: choose-photo-button }
- tapOn: { text: 'Photo(,| taken on) .*', index: 0 }
- extendedWaitUntil:
    visible: { id: retake-button }
    timeout: 30000
