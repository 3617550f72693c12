appId: app.quoterom
name: 'Check 11: cascade delete'
---
- runFlow: steps/launch-fresh.yaml
- runFlow:
    file: steps/create-book.yaml
    env: { TITLE: Walden }
- runFlow:
    file: steps/save-pages.yaml
    env: { COUNT: 5 }
- tapOn: { id: book-row }
- tapOn: { id: edit-book-button }
- tapOn: { id: delete-book-button }
- assertVisible: .*its 5 highlights will be deleted.*
- tapOn: { id: confirm-button }
- assertVisible: .*NO BOOKS YET.*
- assertVisible: { id: export-all-button, enabled: false }
