appId: app.quoterom
name: 'Check 10: a German device shows German'
tags:
  - german-device
---
- runFlow: steps/launch-fresh.yaml
- assertVisible: Bibliothek
- assertVisible: Einstellungen
