appId: app.quoterom
name: 'Check 10: a Swahili device falls back to English'
tags:
  - swahili-device
---
- runFlow: steps/launch-fresh.yaml
- assertVisible: Library
- assertVisible: Settings
