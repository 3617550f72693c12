appId: app.quoterom
name: 'Check 12: undo a deleted highlight'
---
- runFlow: steps/launch-fresh.yaml
- runFlow:
    file: steps/create-book.yaml
    env: { TITLE: Walden }
- runFlow:
    file: steps/save-pages.yaml
    env: { COUNT: 1 }
- tapOn: { id: book-row }
- swipe:
    from: { id: highlight-card }
    direction: LEFT
- assertNotVisible: { id: highlight-card }
- tapOn: { id: toast-action }
- assertVisible: { id: highlight-card }
