appId: app.quoterom
name: 'Check 9: ZIP export reaches the share sheet'
---
- runFlow: steps/launch-fresh.yaml
- runFlow:
    file: steps/create-book.yaml
    env: { TITLE: Walden }
- runFlow:
    file: steps/save-pages.yaml
    env: { COUNT: 1 }
- runFlow:
    file: steps/create-book.yaml
    env: { TITLE: Cape Cod }
- runFlow:
    file: steps/save-pages.yaml
    env: { COUNT: 1 }
- runFlow:
    file: steps/create-book.yaml
    env: { TITLE: Excursions }
- tapOn: { id: export-all-button }
- assertVisible: library-\d{4}-\d\d-\d\d.*
