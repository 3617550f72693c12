appId: app.quoterom
---
- tapOn: { id: library-tab }
- tapOn: { id: new-book-button }
- tapOn: { id: book-title-input }
- inputText: ${TITLE}
- tapOn: { id: book-author-input }
- inputText: H. Thoreau
- tapOn: { id: book-save-button }
- assertVisible: ${TITLE}, H. Thoreau, 0 highlights.*
