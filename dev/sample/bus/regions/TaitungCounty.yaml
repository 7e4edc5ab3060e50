operators:
  75:
    name: 普悠瑪客運 | Puyuma Bus Co., Ltd.

routes:
  - id: 0981
    name: 市區循環
    operators: [75]
    trips: { daily: 06:00-22:00/30 }
    patterns:
      - id: 098101
        direction: 0
        stops: |
          台東轉運站 22.7544,121.146 體育場(鐵花村) 22.7471,121.1439 馬偕醫院 後期聖徒教會
          台東高商 聖母醫院 縣民服務中心 22.7627,121.1539 美術館(地檢署) 基督教醫院 開封長安街口
          新生郵局 台東糖廠 東方大鎮 22.7689,121.121 娜路彎大酒店 卑南入口 棒球場
          22.7907,121.1275 拖吊場 台東火車站 拖吊場 棒球場 寶桑國中 浙江路口 台東森林公園 天天來
          吳外科 中華會館 海濱公園 大同路郵局 中華正氣路口 台東轉運站

places: |
  22.75201,121.14742 台東轉運站 Taitung Bus Station
  22.75316,121.14457 體育場(鐵花村) Taitung Country Stadium (Tiehua Music Village)
  22.75101,121.14147 馬偕醫院 Mackay Memorial Hospital
  22.75597,121.13913 後期聖徒教會 The Church of Genius Christ of Letter-day Saints
  22.75719,121.14378 台東高商 National Taitung Senior Commercial Vocational Scho
  22.75710,121.14680 聖母醫院 ST. Marry's Hospital
  22.75736,121.14885 縣民服務中心 Taitung County Government Contact Center
  22.76366,121.14890 美術館(地檢署) Taitung Art Museum (Prosecutors Office)
  22.76366,121.14586 基督教醫院 Taitung Christian Hospital
  22.76061,121.13956 開封長安街口 Kaifong & Chang'an Street Intersection
  22.76411,121.13549 新生郵局 Xinsheng Post Office
  22.76742,121.12911 台東糖廠 Taitung Sugar Factory
  22.76883,121.12389 東方大鎮 Dongfangdazhen
  22.77037,121.12175 娜路彎大酒店 Formosan Naruwan Hotel
  22.77852,121.12713 卑南入口 Beinan Entrance
  22.78798,121.12767 棒球場 Taitung Baseball Stadium
  22.79101,121.12476 拖吊場 Impoundment Lot
  22.79293,121.12328 台東火車站 Taitung Railway Station
  22.77190,121.14485 寶桑國中 Taitung County Bausun Junior School
  22.76715,121.14940 浙江路口 Zhejiang Road Intersection
  22.76278,121.15747 台東森林公園 Taitung Forest Park
  22.75868,121.15387 天天來 Tiantianlai
  22.75697,121.15217 吳外科 Wu Surgery
  22.75395,121.15574 中華會館 Taitung Chinese Association
  22.74999,121.15759 海濱公園 Seashore Park
  22.75249,121.15413 大同路郵局 Datong Road Post Office
  22.75241,121.15135 中華正氣路口 Zhonghua & Zhengqi Rd. Intersection
