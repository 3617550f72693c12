appId: app.quoterom
name: 'Check 7: camera permission denied'
---
- launchApp:
    clearState: true
    permissions: { camera: deny }
- tapOn: { id: scan-tab }
# Android shows its prompt once more.
- tapOn: { text: Don.t allow, optional: true }
- assertVisible: .*CAMERA ACCESS IS OFF.*
- assertVisible: { id: open-settings-button }
