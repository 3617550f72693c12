appId: app.quoterom
name: 'Check 1: empty first launch'
---
- runFlow: steps/launch-fresh.yaml
- assertVisible: .*NO BOOKS YET. PRESS SCAN TO BEGIN.*
- assertVisible: { id: empty-library-scan-button }
