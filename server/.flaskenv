FLASK_APP=watchpost.wsgi
