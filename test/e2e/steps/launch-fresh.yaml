appId: app.quoterom
---
- launchApp:
    clearState: true
    permissions: { camera: allow }
